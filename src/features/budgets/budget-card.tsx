import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/text';
import type { BudgetProgress } from '@/database/budget-queries';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { calculateUsagePct } from '@/lib/budgets/budget-usage';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

import { formatRemainder, formatUsage, PERIOD_LABELS } from './budget-labels';
import { BudgetMeter } from './budget-meter';
import { getUsageColors } from './usage-colors';

const MAX_DISPLAYED_PCT = 999;
// The largest amount still fits on one line of a 320-point screen at this scale.
const MAX_AMOUNT_SCALE = 1.2;

export function BudgetCard({ progress }: { progress: BudgetProgress }): ReactNode {
  const region = useRegion();
  const formatBaseMoney = useMoneyFormatter();
  const { budget, remainingDayCount, dailyAllowanceMinor } = progress;
  const { textColor } = getUsageColors(progress);
  const usagePct = calculateUsagePct(progress);

  const pctText = usagePct > MAX_DISPLAYED_PCT ? `>${MAX_DISPLAYED_PCT}%` : `${usagePct}%`;
  const periodText = `${PERIOD_LABELS[budget.period]}, ${formatCount(remainingDayCount, 'day', region)} left`;
  const remainderText = formatRemainder(progress, formatBaseMoney);
  const allowanceText =
    dailyAllowanceMinor > 0 ? `${formatBaseMoney(dailyAllowanceMinor)} a day` : null;
  const usageText = formatUsage(progress, formatBaseMoney);
  const labelParts = [budget.name, usageText, pctText, remainderText, allowanceText, periodText];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/budget/${budget.id}`)}
      className="gap-1.5 rounded-card bg-surface px-4 py-3 active:opacity-60"
    >
      <CardLine>
        <Text variant="heading" className="shrink">
          {budget.name}
        </Text>
        <Text variant="secondary" color="content-muted" className="shrink">
          {periodText}
        </Text>
      </CardLine>
      <CardLine>
        <Text variant="subtitle" maxFontSizeMultiplier={MAX_AMOUNT_SCALE} className="shrink">
          {formatBaseMoney(progress.spentMinor)}{' '}
          <Text color="content-muted">of&nbsp;{formatBaseMoney(progress.limitMinor)}</Text>
        </Text>
        <Text variant="emphasis" color={textColor} className="ml-auto">
          {pctText}
        </Text>
      </CardLine>
      <BudgetMeter progress={progress} hasTodayMarker />
      <CardLine>
        <Text variant="label" color={textColor} className="shrink">
          {remainderText}
        </Text>
        {allowanceText && (
          <Text variant="secondary" color="content-muted" className="shrink">
            {allowanceText}
          </Text>
        )}
      </CardLine>
    </Pressable>
  );
}

/** Two items at opposite edges. The second moves below the first when both do not fit. */
function CardLine({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">{children}</View>
  );
}
