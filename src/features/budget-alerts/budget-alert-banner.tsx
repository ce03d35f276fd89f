import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { useSettings } from '@/features/data/settings-context';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useOperation } from '@/features/data/use-operation';
import { useToday } from '@/services/today-provider';

import { dismissBannerAlerts, listBannerAlerts } from './banner-alerts';
import { formatAlertTitle } from './send-budget-alerts';
import { useAreNotificationsOff } from './use-are-notifications-off';

/** Shows the alerts that notifications cannot deliver, or fallback when there is none. */
export function BudgetAlertBanner({ fallback }: { fallback: ReactNode }): ReactNode {
  const today = useToday();
  const { weekStart } = useSettings();
  const areNotificationsOff = useAreNotificationsOff();
  const { data: alerts = [], isLoading } = useDatabaseQuery(
    ['banner-alerts', today, weekStart],
    (database) => listBannerAlerts(database, today, weekStart),
    { enabled: areNotificationsOff },
  );
  const dismissal = useOperation({
    operation: ({ database }) => dismissBannerAlerts(database, alerts),
    errorMessage: "Couldn't dismiss this. Try again.",
  });

  if (isLoading) return null;
  if (!areNotificationsOff || alerts.length === 0) return fallback;

  return (
    <Banner
      icon={TriangleAlert}
      tone={alerts.some(({ level }) => level === 'exceeded') ? 'danger' : 'warning'}
      title={alerts.map(formatAlertTitle).join('\n')}
      actions={[
        { label: 'Turn on alerts', onPress: () => router.navigate('/settings') },
        { label: 'Dismiss', onPress: dismissal.run },
      ]}
    />
  );
}
