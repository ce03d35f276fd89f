import { MAX_CATEGORY_NAME_LENGTH } from '@/lib/categories/category-name';
import type { LocalDate } from '@/lib/dates/local-date';
import {
  combineDateAndTime,
  formatOffsetDateTime,
  type LocalTime,
  type OffsetDateTime,
} from '@/lib/dates/offset-date-time';
import { type DateRange, isDateInRange } from '@/lib/dates/periods';
import { getMaxAmountMinor } from '@/lib/money/minor-units';
import { MAX_TAG_NAME_LENGTH, normalizeTagName } from '@/lib/tags/tag-name';
import { normalizeText } from '@/lib/text/normalize-text';
import { truncateText } from '@/lib/text/truncate-text';
import { MAX_NOTE_LENGTH } from '@/lib/transactions/transaction-limits';
import { getSignedAmount } from '@/lib/transactions/transaction-type';

import { roundToMinorUnits } from './cells/amount-cell';
import { parseTextCell, splitTagsCell } from './cells/text-cell';
import { parseTimeCell, parseUtcOffset } from './cells/time-cell';
import type { ColumnMapping, CsvRow, CsvTransaction, DateOrder, SkipReason } from './csv-types';
import { hashText } from './hash-text';
import type { DecimalReader } from './inference/infer-mark-role';
import type { RateReader } from './inference/infer-rates';
import type { SignRules } from './inference/infer-signs';
import { getCell, getTextCells, type ParsedRecord } from './parse-row';
import { TRUE_TERMS } from './vocabulary/value-terms';

/** What was inferred from the whole file. */
export interface ConversionRules extends SignRules {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  allowedRange: DateRange;
  readDecimal: DecimalReader;
  readRate: RateReader;
}

/** The time of a row that has only a date. */
export const DEFAULT_TIME: LocalTime = '12:00:00';

const NOTE_SEPARATOR = ' – ';

export function createTransaction(
  record: ParsedRecord,
  rules: ConversionRules,
): CsvTransaction | SkipReason {
  const { row, currency, fee } = record;
  const { mapping, readDecimal } = rules;

  const date = record.date.readings[rules.dateOrder];
  if (date === null) return 'invalidDate';
  if (!isDateInRange(date, rules.allowedRange)) return 'dateOutOfRange';

  const gross = roundToMinorUnits(readDecimal(record.amount, currency), currency);
  const feeMinor = fee ? roundToMinorUnits(readDecimal(fee, currency), currency).amountMinor : 0;
  const netMinor =
    getSignedAmount(rules.getType(record), gross.amountMinor) +
    getSignedAmount(rules.getFeeType(record), feeMinor);
  const amountMinor = Math.abs(netMinor);
  if (amountMinor === 0) return 'missingAmount';
  if (amountMinor > getMaxAmountMinor(currency)) return 'amountTooLarge';

  return {
    rowNumber: row.rowNumber,
    sourceKey: createSourceKey(record, mapping),
    occurredAt: resolveOccurredAt(record, date, mapping),
    type: netMinor < 0 ? 'expense' : 'income',
    amountMinor,
    currency,
    rateToBase: rules.readRate(record, amountMinor),
    archived: TRUE_TERMS.has(getCell(row, mapping.archived).toLowerCase()),
    isRounded: gross.isRounded,
    ...readTexts(row, mapping),
  };
}

function resolveOccurredAt(
  { row, date: dateCell }: ParsedRecord,
  date: LocalDate,
  mapping: ColumnMapping,
): OffsetDateTime {
  const { time = DEFAULT_TIME, utcOffset } = parseTimeCell(getCell(row, mapping.time)) ?? dateCell;
  const columnOffset = parseUtcOffset(getCell(row, mapping.utcOffset));
  if (columnOffset) return `${date}T${time}${columnOffset}`;

  // UTC is an exporter's storage format, not the owner's zone, and its midnight is a plain date.
  const isUtc = utcOffset === '+00:00';
  if (!utcOffset || (isUtc && time === '00:00:00')) return combineDateAndTime(date, time);
  const dateTime = `${date}T${time}${utcOffset}`;
  return isUtc ? formatOffsetDateTime(new Date(dateTime)) : dateTime;
}

function readTexts(
  row: CsvRow,
  mapping: ColumnMapping,
): Pick<CsvTransaction, 'categoryName' | 'note' | 'tagNames' | 'isTruncated'> {
  let isTruncated = false;
  function limitLength(text: string, maxLength: number): string {
    const limitedText = truncateText(text, maxLength);
    isTruncated ||= limitedText !== text;
    return limitedText;
  }

  const [category = '', ...noteParts] = getTextCells(row, mapping).map(
    (text) => text && normalizeText(parseTextCell(text)),
  );
  const categoryName = limitLength(category, MAX_CATEGORY_NAME_LENGTH);
  const note = limitLength(joinNote(noteParts), MAX_NOTE_LENGTH);
  const tagNames = splitTagsCell(parseTextCell(getCell(row, mapping.tags)))
    .map((name) => limitLength(normalizeTagName(name), MAX_TAG_NAME_LENGTH))
    .filter(Boolean);
  return { categoryName, note, tagNames: [...new Set(tagNames)], isTruncated };
}

function joinNote([payee = '', memo = '', description = '']: readonly string[]): string {
  // A bank's description is often the payee's name with a reference number.
  const isRedundant = payee !== '' && description.toLowerCase().includes(payee.toLowerCase());
  const parts = new Set([payee, isRedundant ? '' : description, memo]);
  return [...parts].filter(Boolean).join(NOTE_SEPARATOR);
}

/** The category counts only in a row with no other text, so that recategorizing keeps the key. */
function createSourceKey(record: ParsedRecord, mapping: ColumnMapping): string {
  const { row, date, amount, statedType } = record;
  const [category, ...noteParts] = getTextCells(row, mapping);
  const details = [
    getCell(row, mapping.time),
    getCell(row, mapping.currency),
    statedType,
    noteParts.join('') || category,
  ];
  return `${date.text}|${amount.text}|${hashText(details.join('|'))}`;
}
