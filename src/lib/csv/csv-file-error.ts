import { MAX_FILE_SIZE_BYTES } from './csv-limits';

export type CsvFileErrorCode =
  'tooLarge' | 'tooManyRows' | 'empty' | 'notCsv' | 'undecodable' | 'unclosedQuote';

/** The whole file is refused. A fault in one row produces a SkippedRow instead. */
export class CsvFileError extends Error {
  readonly code: CsvFileErrorCode;
  readonly rowNumber: number | undefined;

  constructor(code: CsvFileErrorCode, message: string, rowNumber?: number) {
    super(message);
    this.name = 'CsvFileError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_SIZE_BYTES) return;
  throw new CsvFileError(
    'tooLarge',
    `file size must be at most ${MAX_FILE_SIZE_BYTES} bytes, received ${byteCount}`,
  );
}
