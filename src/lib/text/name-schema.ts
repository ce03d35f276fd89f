import * as v from 'valibot';

import { countCodePoints, normalizeText } from './normalize-text';

/** Normalizes a required name. maxLength is in code points. */
export function createNameSchema(
  maxLength: number,
  normalizeName = normalizeText,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeName),
    v.nonEmpty('Enter a name'),
    v.check(
      (name) => countCodePoints(name) <= maxLength,
      `Keep the name to ${maxLength} characters`,
    ),
  );
}
