import { calculateMedian } from '@/lib/math/statistics';
import { isCurrencyCode } from '@/lib/money/currencies';

import {
  type AmountFormat,
  type AmountToken,
  findAmounts,
  normalizeAmounts,
  recoverAmount,
  VALUE_SCALE,
} from './amounts';
import { classifyLabel, isPaymentRole, isSumRole, isTotalRole, type LabelRole } from './label-role';
import type { Row } from '../layout/rows';
import { compileTerms } from '../text/term-pattern';
import { COUNT_TERMS } from '../vocabulary/total-terms';

/** A label and the amounts that follow it. One row can hold several entries. */
export interface AmountEntry {
  label: string;
  role: LabelRole;
  /** Empty when the label has no legible amount. */
  values: number[];
  isNegative: boolean;
  /** The amount was malformed, or was taken from an adjacent row. */
  isUncertain: boolean;
  rowIndex: number;
}

/** An entry with the one of its values that its label names. */
export interface ValuedEntry extends AmountEntry {
  value: number;
}

const COUNT_PATTERN = compileTerms(COUNT_TERMS);
const MAX_COUNT_VALUE = 99 * VALUE_SCALE;

/** Splits rows into entries, in reading order. */
export function extractEntries(rows: Row[], format: AmountFormat): AmountEntry[] {
  const tokenizedRows = rows.map((row) => {
    const text = normalizeAmounts(row.text, format);
    return { text, tokens: findAmounts(text, format) };
  });
  const values = tokenizedRows.flatMap(({ tokens }) => tokens.map(({ value }) => value));
  const medianValue = calculateMedian(values.filter((value) => value > 0));
  const entries = tokenizedRows
    .flatMap(({ text, tokens }, rowIndex) =>
      tokens.length > 0
        ? splitRow(text, tokens, rowIndex)
        : recoverEntry(text, rowIndex, medianValue),
    )
    .filter((entry) => !isCount(entry, format));
  return attachDetachedAmounts(entries);
}

export function selectValuedEntries(entries: AmountEntry[]): ValuedEntry[] {
  return entries
    .filter(({ role, values }) => values.length > 0 && role !== 'unrelated')
    .map((entry) => ({
      ...entry,
      value: isTotalRole(entry.role) ? Math.max(...entry.values) : (entry.values.at(-1) ?? 0),
    }));
}

/** Whether the entry's label is empty apart from punctuation, a tax code or a currency marker. */
export function isUnlabelled({ role, label }: AmountEntry): boolean {
  const letters = label.replace(/[^a-z]/g, '');
  return role === 'item' && (letters.length <= 2 || isCurrencyCode(letters.toUpperCase()));
}

function createEntry(label: string, rowIndex: number): AmountEntry {
  const role = classifyLabel(label);
  return { label, role, values: [], isNegative: false, isUncertain: false, rowIndex };
}

function splitRow(text: string, tokens: AmountToken[], rowIndex: number): AmountEntry[] {
  const entries: AmountEntry[] = [];
  tokens.forEach(({ value, isNegative, startIndex, endIndex }, index) => {
    let entry = createEntry(text.slice(tokens[index - 1]?.endIndex ?? 0, startIndex), rowIndex);
    if (tokens.length === 1 && isUnlabelled(entry) && /[a-z]{4}/.test(text.slice(endIndex))) {
      entry = createEntry(text.slice(endIndex), rowIndex);
    }
    const previousEntry = entries.at(-1);
    if (previousEntry && isUnlabelled(entry)) previousEntry.values.push(value);
    else entries.push({ ...entry, values: [value], isNegative });
  });
  return entries;
}

function recoverEntry(text: string, rowIndex: number, medianValue: number): AmountEntry {
  const entry = createEntry(text, rowIndex);
  // Digits after a card name or a generic term are usually an identifier.
  const requiresAmount =
    isTotalRole(entry.role) || ['subtotal', 'tender', 'change'].includes(entry.role);
  const value = requiresAmount ? recoverAmount(text, medianValue) : undefined;
  return value === undefined ? entry : { ...entry, values: [value], isUncertain: true };
}

function isCount({ label, values, isUncertain }: AmountEntry, format: AmountFormat): boolean {
  const isSmallInteger =
    format.fractionDigits === 0 && values.every((value) => value <= MAX_COUNT_VALUE);
  return (isUncertain || isSmallInteger || values.length === 0) && COUNT_PATTERN.test(label);
}

/** Gives a label without an amount the unlabelled amount in the row below it or above it. */
function attachDetachedAmounts(entries: AmountEntry[]): AmountEntry[] {
  const attachedEntries = new Set<AmountEntry>();
  return entries
    .map((entry, index) => {
      const { role, values } = entry;
      const requiresAmount =
        isSumRole(role) || isPaymentRole(role) || role === 'change' || role === 'tax';
      if (values.length > 0 || !requiresAmount) return entry;
      const source = [entries[index + 1], entries[index - 1]].find(
        (neighbor) =>
          neighbor?.values.length === 1 &&
          isUnlabelled(neighbor) &&
          !neighbor.label.includes('%') &&
          !attachedEntries.has(neighbor),
      );
      if (!source) return entry;
      attachedEntries.add(source);
      return { ...entry, values: source.values, isNegative: source.isNegative, isUncertain: true };
    })
    .filter((entry) => !attachedEntries.has(entry));
}
