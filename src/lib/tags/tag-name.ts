import { z } from 'zod';

import { countCodePoints, normalizeText } from '@/lib/text/normalize-text';

/** In code points. */
export const MAX_TAG_NAME_LENGTH = 20;

export function normalizeTagName(text: string): string {
  return normalizeText(text.replace(/^[\s#]+/, '').toLowerCase());
}

export const tagNameSchema = z
  .string()
  .overwrite(normalizeTagName)
  .min(1, 'Enter a name')
  .refine(
    (name) => countCodePoints(name) <= MAX_TAG_NAME_LENGTH,
    `Keep a tag to ${MAX_TAG_NAME_LENGTH} characters`,
  );
