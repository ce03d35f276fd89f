import type { LocalDate } from '@/lib/dates/local-date';
import type { OffsetDateTime } from '@/lib/dates/offset-date-time';
import type { TransactionType } from '@/lib/transactions/transaction-type';

export interface CsvRow {
  /** 1-based, counting empty rows, as a spreadsheet numbers them. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

export interface CsvTable {
  /** One for each column. All are empty when the file has no header row. */
  headers: string[];
  /** The rows below the header that are not empty. */
  rows: CsvRow[];
}

/** The meanings that a column can have. HEADER_SYNONYMS describes the less obvious ones. */
export type CsvField =
  | 'date'
  | 'time'
  | 'utcOffset'
  | 'amount'
  | 'debit'
  | 'credit'
  | 'fee'
  | 'type'
  | 'subtype'
  | 'currency'
  | 'rate'
  | 'baseAmount'
  | 'baseCurrency'
  | 'category'
  | 'payee'
  | 'note'
  | 'description'
  | 'tags'
  | 'archived'
  | 'account'
  | 'transfer'
  | 'status';

/** Maps a field to its column index. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export type NumberMark = '.' | ',';

/** The choices that a file's content can leave open. */
export interface CsvConventions {
  dateOrder: DateOrder;
  /** The role of a single mark before exactly three digits, as in "2.000". */
  markRole: 'grouping' | 'decimal';
  /** The type of a positive amount in a row that states no type. */
  positiveType: TransactionType;
  /** The meaning of a sign that differs from that of most amounts of the same stated type. */
  oppositeSign: 'reversal' | 'ignored';
}

/** The first cell that an ambiguity affects. */
export interface ExampleCell {
  rowNumber: number;
  cellText: string;
}

interface Ambiguity<Kind extends keyof CsvConventions> extends ExampleCell {
  kind: Kind;
  /** The convention that was applied. */
  value: CsvConventions[Kind];
}

export interface DateOrderAmbiguity extends Ambiguity<'dateOrder'> {
  /** date is null when the example is not a valid date in that order. */
  readings: { order: DateOrder; date: LocalDate | null }[];
}

export interface MarkRoleAmbiguity extends Ambiguity<'markRole'> {
  currency: string;
  amountMinorByRole: Record<CsvConventions['markRole'], number>;
}

export type CsvAmbiguity =
  DateOrderAmbiguity | MarkRoleAmbiguity | Ambiguity<'positiveType'> | Ambiguity<'oppositeSign'>;

/** The owner's corrections. Each replaces what the parser would infer. */
export interface CsvOverrides extends Partial<CsvConventions> {
  mapping?: ColumnMapping;
  defaultCurrency?: string;
  includesTransfers?: boolean;
}

export interface CsvTransaction {
  rowNumber: number;
  /** Derived from the row's cells, so it does not depend on conventions or on the time zone. */
  sourceKey: string;
  occurredAt: OffsetDateTime;
  type: TransactionType;
  amountMinor: number;
  currency: string;
  /** null when currency is foreign and the file has no rate to the base currency. */
  rateToBase: string | null;
  /** Empty when the row has none. */
  categoryName: string;
  /** Empty when the row has none. */
  note: string;
  tagNames: string[];
  archived: boolean;
  /** The amount had more fraction digits than its currency. */
  isRounded: boolean;
  /** The category name, the note or a tag name exceeded its maximum length. */
  isTruncated: boolean;
}

export type SkipReason =
  | 'transfer'
  | 'summary'
  | 'notCompleted'
  | 'extraCells'
  | 'missingDate'
  | 'invalidDate'
  | 'dateOutOfRange'
  | 'missingAmount'
  | 'invalidAmount'
  | 'amountTooLarge'
  | 'unknownCurrency'
  | 'duplicate';

export interface SkippedRow extends CsvRow {
  reason: SkipReason;
}

export interface CsvParseResult {
  /** In file order. */
  transactions: CsvTransaction[];
  skippedRows: SkippedRow[];
  ambiguities: CsvAmbiguity[];
  mapping: ColumnMapping;
  /** True when no header named the date or the amount, so that columns were chosen by content. */
  isMappingInferred: boolean;
  /** The currency of the rows that state none. */
  defaultCurrency: string;
}
