import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

const idSchema = v.fallback(v.string(), '');

/** Returns the route's id parameter. A malformed one becomes an id that no budget has. */
export function useBudgetId(): string {
  return v.parse(idSchema, useLocalSearchParams().id);
}
