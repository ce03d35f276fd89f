import Constants from 'expo-constants';
import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/navigation-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { TabHeader } from '@/components/tab-header';
import { Text } from '@/components/text';
import { AppLockRow } from '@/features/app-lock/app-lock-row';
import { BackupPanel } from '@/features/backup/backup-panel';
import { BaseCurrencyRow } from '@/features/base-currency/base-currency-row';

import { ManagerLinks } from './manager-links';
import { NotificationPermissionBanner, NotificationsRow } from './notification-settings';
import { ThemeRow } from './theme-row';
import { WeekStartRow } from './week-start-row';

// The tab bar already covers the bottom safe-area inset.
const BOTTOM_PADDING = 16;

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView bottomPadding={BOTTOM_PADDING}>
        <BackupPanel />
        <ManagerLinks />
        <RowGroup>
          <BaseCurrencyRow />
          <ThemeRow />
          <WeekStartRow />
          <NotificationsRow />
        </RowGroup>
        <NotificationPermissionBanner />
        <RowGroup>
          <AppLockRow />
          <NavigationRow
            icon={ArrowDownUp}
            label="Import and export"
            onPress={() => router.navigate('/import-export')}
          />
          <NavigationRow
            icon={ShieldCheck}
            label="Privacy"
            onPress={() => router.navigate('/privacy')}
          />
        </RowGroup>
        <Text variant="caption" color="content-muted" className="text-center">
          Tallyslip {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
