export const MAX_FILE_SIZE_MB = 25;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1_000_000;
/** Rows below the header that are not empty. */
export const MAX_ROW_COUNT = 200_000;
