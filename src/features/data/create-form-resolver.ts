import type { FieldError, FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a flat form with schema, reporting the first issue of each field. @hookform/resolvers
 * is not used because Metro loads its CommonJS build, which bundles valibot a second time.
 */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = v.safeParse(schema, values);
    if (result.success) return { values: result.output, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const issue of result.issues) {
      errors[v.getDotPath(issue) ?? 'form'] ??= { type: issue.type, message: issue.message };
    }
    return { values: {}, errors: errors as FieldErrors<Values> };
  };
}
