export const TRANSACTION_TYPES = ['expense', 'income'] as const;

export type TransactionType = (typeof TRANSACTION_TYPES)[number];

/** Returns the amount's effect on a balance: negative for an expense. */
export function getSignedAmount(type: TransactionType, amountMinor: number): number {
  return type === 'expense' ? -amountMinor : amountMinor;
}
