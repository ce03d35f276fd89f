import { createNameSchema } from '@/lib/text/name-schema';

/** In code points. */
export const MAX_CATEGORY_NAME_LENGTH = 30;

export const categoryNameSchema = createNameSchema(MAX_CATEGORY_NAME_LENGTH);
