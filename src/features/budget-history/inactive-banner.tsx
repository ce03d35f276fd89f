import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { formatShortDate } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

interface InactiveBannerProps {
  /** null for a paused budget. */
  endedOn: LocalDate | null;
  onResume: () => void;
}

export function InactiveBanner({ endedOn, onResume }: InactiveBannerProps): ReactNode {
  const today = useToday();
  const region = useRegion();
  return endedOn ? (
    <Banner
      icon={CalendarOff}
      tone="neutral"
      title={`Ended on ${formatShortDate(endedOn, today, region)}`}
      message="A budget with another period took over."
    />
  ) : (
    <Banner
      icon={Pause}
      tone="neutral"
      title="This budget is paused"
      message="It sends no alerts and stays off the Dashboard."
      actions={[{ label: 'Resume', onPress: onResume }]}
    />
  );
}
