import { createNameSchema } from '@/lib/text/name-schema';
import { normalizeText } from '@/lib/text/normalize-text';

/** In code points. */
export const MAX_TAG_NAME_LENGTH = 20;

export function normalizeTagName(text: string): string {
  return normalizeText(text.replace(/^[\s#]+/, '').toLowerCase());
}

export const tagNameSchema = createNameSchema(MAX_TAG_NAME_LENGTH, normalizeTagName);
