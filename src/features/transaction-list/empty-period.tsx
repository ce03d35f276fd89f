import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import type { LinkAction } from '@/components/text-link';
import { useIsShortScreen } from '@/components/use-is-short-screen';

import { CLEARED_FILTERS, hasFilters, type ListParamsProps } from './list-params';

interface EmptyPeriodProps extends ListParamsProps {
  archivedCount: number;
}

interface EmptyContent {
  icon: LucideIcon;
  title: string;
  message: string;
  actions: LinkAction[];
}

function getEmptyContent({ archivedCount, params, onChange }: EmptyPeriodProps): EmptyContent {
  if (archivedCount > 0) {
    return {
      icon: Archive,
      title: 'Only archived entries',
      message: 'They are hidden here and still count in your totals.',
      actions: [{ label: 'Show archived', onPress: () => onChange({ includeArchived: true }) }],
    };
  }
  if (hasFilters(params)) {
    return {
      icon: FunnelX,
      title: 'No matching entries',
      message: `Try another ${params.period}, or clear the filters.`,
      actions: [{ label: 'Clear filters', onPress: () => onChange(CLEARED_FILTERS) }],
    };
  }
  const isToday = params.period === 'day' && !params.date;
  return {
    icon: CalendarDays,
    title: isToday
      ? 'No entries today'
      : `No entries ${params.date ? 'that' : 'this'} ${params.period}`,
    message: 'What you spend and earn shows up here, day by day.',
    actions: params.date
      ? [{ label: 'Back to today', onPress: () => onChange({ date: undefined }) }]
      : [],
  };
}

export function EmptyPeriod(props: EmptyPeriodProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const { actions, ...content } = getEmptyContent(props);
  // Below the controls, a short screen has no room for the illustrated state.
  if (isShortScreen) return <Banner tone="neutral" actions={actions} {...content} />;
  return (
    <View className="pt-8">
      <EmptyState {...content}>
        {actions.map((action) => (
          <Button key={action.label} variant="secondary" {...action} />
        ))}
      </EmptyState>
    </View>
  );
}
