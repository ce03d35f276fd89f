import { forEachInChunks } from '@/lib/async/process-in-chunks';
import { getCurrency } from '@/lib/money/currencies';
import type { Region } from '@/lib/region/region';

import { type AmountCell, resolveDecimal, roundToMinorUnits } from '../cells/amount-cell';
import type { CsvConventions, MarkRoleAmbiguity, NumberMark } from '../csv-types';
import type { ParsedRecord } from '../parse-row';

type MarkRole = CsvConventions['markRole'];

/** Returns the unsigned value of an amount in currency as a decimal string. */
export type DecimalReader = (cell: AmountCell, currency: string) => string;

interface MarkEvidence {
  /** The decimal mark of most cells that prove one. */
  decimalMark: NumberMark | undefined;
  /** Some amount has three or more fraction digits although its currency has fewer. */
  hasExtraPrecision: boolean;
}

const GROUP_LENGTH = 3;

/** Decides from the whole file whether "2.000" is two or two thousand. */
export async function inferMarkRole(
  records: readonly ParsedRecord[],
  region: Region,
  override?: MarkRole,
): Promise<{ readDecimal: DecimalReader; ambiguities: MarkRoleAmbiguity[] }> {
  const markCounts = { '.': 0, ',': 0 };
  const evidence: MarkEvidence = { decimalMark: undefined, hasExtraPrecision: false };
  const ambiguousRecords: ParsedRecord[] = [];
  await forEachInChunks(records, (record) => {
    const { amount, baseAmount, currency } = record;
    if (amount.decimalMark) markCounts[amount.decimalMark]++;
    if (baseAmount?.decimalMark) markCounts[baseAmount.decimalMark]++;
    if (amount.ambiguousMark) ambiguousRecords.push(record);
    else if (/\.\d{3}/.test(amount.decimal) && getCurrency(currency).minorDigits < GROUP_LENGTH) {
      evidence.hasExtraPrecision = true;
    }
  });
  if (markCounts['.'] !== markCounts[',']) {
    evidence.decimalMark = markCounts['.'] > markCounts[','] ? '.' : ',';
  }

  function getRole(cell: AmountCell, currency: string): MarkRole {
    const { role, isCertain } = classifyMark(cell.ambiguousMark, currency, evidence, region);
    return isCertain ? role : (override ?? role);
  }

  const example = ambiguousRecords.find(
    ({ amount, currency }) =>
      !classifyMark(amount.ambiguousMark, currency, evidence, region).isCertain,
  );
  return {
    readDecimal: (cell, currency) => resolveDecimal(cell, getRole(cell, currency)),
    ambiguities: example
      ? [createAmbiguity(example, getRole(example.amount, example.currency))]
      : [],
  };
}

function classifyMark(
  mark: NumberMark | undefined,
  currency: string,
  { decimalMark, hasExtraPrecision }: MarkEvidence,
  region: Region,
): { role: MarkRole; isCertain: boolean } {
  if (!mark) return { role: 'decimal', isCertain: true };
  if (decimalMark && decimalMark !== mark) return { role: 'grouping', isCertain: true };

  const { minorDigits } = getCurrency(currency);
  const isExpectedDecimalMark = mark === (decimalMark ?? region.decimalSeparator);
  if (minorDigits >= GROUP_LENGTH) return { role: 'decimal', isCertain: isExpectedDecimalMark };
  if (hasExtraPrecision) return { role: 'decimal', isCertain: false };
  if (minorDigits === 0) return { role: 'grouping', isCertain: !isExpectedDecimalMark };
  // Monefy writes two thousand as "2.000" beside "41.75".
  if (decimalMark) return { role: 'grouping', isCertain: false };
  return { role: isExpectedDecimalMark ? 'decimal' : 'grouping', isCertain: false };
}

function createAmbiguity(
  { row, amount, currency }: ParsedRecord,
  value: MarkRole,
): MarkRoleAmbiguity {
  const readAs = (role: MarkRole): number =>
    roundToMinorUnits(resolveDecimal(amount, role), currency).amountMinor;
  return {
    kind: 'markRole',
    value,
    rowNumber: row.rowNumber,
    cellText: amount.text,
    currency,
    amountMinorByRole: { grouping: readAs('grouping'), decimal: readAs('decimal') },
  };
}
