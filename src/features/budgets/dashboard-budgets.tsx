import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { type BudgetProgress, listActiveBudgetProgress } from '@/database/budget-queries';
import { useSettings } from '@/features/data/settings-context';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { useToday } from '@/services/today-provider';

import { formatRemainder, formatUsage } from './budget-labels';
import { BudgetMeter } from './budget-meter';
import { getUsageColors } from './usage-colors';

const MAX_BUDGET_COUNT = 3;

/** The active budgets with the highest spent/limit. Renders nothing when there is none. */
export function DashboardBudgets(): ReactNode {
  const today = useToday();
  const { weekStart } = useSettings();
  const query = useDatabaseQuery(['active-budgets', today, weekStart], (database) =>
    listActiveBudgetProgress(database, today, weekStart),
  );

  if (query.isError) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="danger"
        title="Couldn't load your budgets"
        actions={[{ label: 'Try again', onPress: query.refetch }]}
      />
    );
  }
  if (!query.data?.length) return null;

  return (
    <Section
      title="Budgets"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all budgets',
        onPress: () => router.navigate('/budgets'),
      }}
    >
      <RowGroup>
        {query.data.slice(0, MAX_BUDGET_COUNT).map((progress) => (
          <BudgetRow key={progress.budget.id} progress={progress} />
        ))}
      </RowGroup>
    </Section>
  );
}

function BudgetRow({ progress }: { progress: BudgetProgress }): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const { id, name } = progress.budget;
  const remainderText = formatRemainder(progress, formatBaseMoney);

  return (
    <Row
      aria-label={`${name}, ${formatUsage(progress, formatBaseMoney)}, ${remainderText}`}
      onPress={() => router.navigate(`/budget/${id}`)}
      className="min-h-row"
    >
      <View className="flex-1 gap-2 py-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="emphasis" className="shrink">
            {name}
          </Text>
          <Text variant="label" color={getUsageColors(progress).textColor} className="shrink">
            {remainderText}
          </Text>
        </View>
        <BudgetMeter progress={progress} />
      </View>
    </Row>
  );
}
