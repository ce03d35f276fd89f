import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

const idSchema = z.string().catch('');

/** Returns the route's id parameter. A malformed one becomes an id that no budget has. */
export function useBudgetId(): string {
  return idSchema.parse(useLocalSearchParams().id);
}
