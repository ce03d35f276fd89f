import { forEachInChunks } from '@/lib/async/process-in-chunks';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import type { ColumnMapping, CsvAmbiguity, CsvOverrides, ExampleCell } from '../csv-types';
import { getTextCells, type ParsedRecord } from '../parse-row';
import { INCOME_PATTERN } from '../vocabulary/value-terms';

export interface SignRules {
  getType: (record: ParsedRecord) => TransactionType;
  /** A fee is an expense unless its sign differs from that of most fees. */
  getFeeType: (record: ParsedRecord) => TransactionType;
}

interface SignCounts {
  positive: number;
  negative: number;
}

/** The signs of all amounts, of each stated type, of fees, and of rows whose text names income. */
type SignEvidence = Record<'all' | TransactionType | 'fee' | 'incomeText', SignCounts>;

export const OPPOSITE_TYPES = { expense: 'income', income: 'expense' } as const;

/** Above this many positive amounts for each negative one, the file is read as a card statement. */
const CARD_STATEMENT_RATIO = 3;

/** Decides from the whole file which amounts are expenses. */
export async function inferSigns(
  records: readonly ParsedRecord[],
  mapping: ColumnMapping,
  overrides: Pick<CsvOverrides, 'positiveType' | 'oppositeSign'>,
): Promise<SignRules & { ambiguities: CsvAmbiguity[] }> {
  const evidence = await countSigns(records, mapping);
  const inferredPositiveType = inferPositiveType(evidence);
  const { positiveType = inferredPositiveType, oppositeSign = 'reversal' } = overrides;

  const hasOppositeSign = ({ statedType, amount }: ParsedRecord): boolean =>
    statedType !== undefined && isMinoritySign(amount.isNegative, evidence[statedType]);

  // A list without minus signs can still mark its income with a plus sign or a category.
  const isMarkedIncome = ({ amount, hasIncomeCategory }: ParsedRecord): boolean =>
    evidence.all.negative === 0 && (amount.hasPlusSign || hasIncomeCategory);

  function getType(record: ParsedRecord): TransactionType {
    const { statedType, amount } = record;
    if (statedType) {
      const isReversal = oppositeSign === 'reversal' && hasOppositeSign(record);
      return isReversal ? OPPOSITE_TYPES[statedType] : statedType;
    }
    if (isMarkedIncome(record)) return 'income';
    return amount.isNegative ? OPPOSITE_TYPES[positiveType] : positiveType;
  }

  const ambiguities: CsvAmbiguity[] = [];
  const isUsualStatement =
    inferredPositiveType === 'income' && evidence.all.negative >= evidence.all.positive;
  const positiveExample = records.find(
    (record) =>
      !record.statedType &&
      !record.amount.isNegative &&
      !record.isTransfer &&
      !isMarkedIncome(record),
  );
  if (positiveExample && !isUsualStatement) {
    ambiguities.push({ kind: 'positiveType', value: positiveType, ...getExample(positiveExample) });
  }
  const oppositeExample = records.find((record) => !record.isTransfer && hasOppositeSign(record));
  if (oppositeExample) {
    ambiguities.push({ kind: 'oppositeSign', value: oppositeSign, ...getExample(oppositeExample) });
  }

  return {
    getType,
    getFeeType: ({ fee }) =>
      fee && isMinoritySign(fee.isNegative, evidence.fee) ? 'income' : 'expense',
    ambiguities,
  };
}

async function countSigns(
  records: readonly ParsedRecord[],
  mapping: ColumnMapping,
): Promise<SignEvidence> {
  const evidence: SignEvidence = {
    all: { positive: 0, negative: 0 },
    expense: { positive: 0, negative: 0 },
    income: { positive: 0, negative: 0 },
    fee: { positive: 0, negative: 0 },
    incomeText: { positive: 0, negative: 0 },
  };
  await forEachInChunks(records, ({ row, amount, fee, statedType, hasIncomeCategory }) => {
    const sign = amount.isNegative ? 'negative' : 'positive';
    evidence.all[sign]++;
    if (fee) evidence.fee[fee.isNegative ? 'negative' : 'positive']++;
    if (statedType) evidence[statedType][sign]++;
    else if (hasIncomeCategory || INCOME_PATTERN.test(getTextCells(row, mapping).join(' '))) {
      evidence.incomeText[sign]++;
    }
  });
  return evidence;
}

function inferPositiveType({ all, expense, income, incomeText }: SignEvidence): TransactionType {
  if (all.negative === 0) return 'expense';
  const votesForIncome = income.positive + incomeText.positive + expense.negative;
  const votesForExpense = income.negative + incomeText.negative + expense.positive;
  if (votesForIncome !== votesForExpense) {
    return votesForIncome > votesForExpense ? 'income' : 'expense';
  }
  return all.positive > all.negative * CARD_STATEMENT_RATIO ? 'expense' : 'income';
}

function isMinoritySign(isNegative: boolean, { positive, negative }: SignCounts): boolean {
  return isNegative ? negative < positive : positive < negative;
}

function getExample({ row, amount }: ParsedRecord): ExampleCell {
  return { rowNumber: row.rowNumber, cellText: amount.text };
}
