import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabBarItem } from '@/components/tab-bar-item';

const TABS = [
  { name: 'index', label: 'Dashboard', icon: House },
  { name: 'transactions', label: 'Transactions', icon: ReceiptText },
  { name: 'budgets', label: 'Budgets', icon: Gauge },
  { name: 'insights', label: 'Insights', icon: ChartPie },
  { name: 'settings', label: 'Settings', icon: Settings },
];

export function TabNavigator(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, label, icon }) => (
        <TabBarItem
          key={name}
          label={label}
          icon={icon}
          isSelected={name === selectedName}
          onPress={() => navigation.navigate(name, undefined, { merge: true })}
        />
      ))}
    </View>
  );
}
