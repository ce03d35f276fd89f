import type { TransactionInput } from '@/database/transactions';
import { useSettings } from '@/features/data/settings-context';
import { formatMoney } from '@/lib/money/format-money';
import { getSignedAmount } from '@/lib/transactions/transaction-type';
import { useRegion } from '@/services/region-provider';

type TypedAmount = Pick<TransactionInput, 'type' | 'amountMinor' | 'currency'>;

/** Returns a formatter for row amounts: "−€4.50", "+€2,650.00", or "−USD 10.00" when foreign. */
export function useSignedAmountFormatter(): (amount: TypedAmount) => string {
  const region = useRegion();
  const { baseCurrency } = useSettings();
  return ({ type, amountMinor, currency }) =>
    formatMoney(getSignedAmount(type, amountMinor), currency, region, {
      showPlusSign: true,
      showCode: currency !== baseCurrency,
    });
}
