import { z } from 'zod';

import { countCodePoints, normalizeText } from '@/lib/text/normalize-text';

/** In code points. */
export const MAX_CATEGORY_NAME_LENGTH = 30;

export const categoryNameSchema = z
  .string()
  .overwrite(normalizeText)
  .min(1, 'Enter a name')
  .refine(
    (name) => countCodePoints(name) <= MAX_CATEGORY_NAME_LENGTH,
    `Keep the name to ${MAX_CATEGORY_NAME_LENGTH} characters`,
  );
