import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { formatLocalDate, type LocalDate } from '@/lib/dates/local-date';

import { useForegroundEffect } from './use-foreground-effect';
import { useRequiredContext } from './use-required-context';

const TodayContext = createContext<LocalDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const [lastReading, setLastReading] = useState(() => new Date());
  useForegroundEffect(() => setLastReading(new Date()));

  useEffect(() => {
    const delayMs = startOfTomorrow().getTime() - lastReading.getTime();
    const timer = setTimeout(() => setLastReading(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [lastReading]);

  return <TodayContext value={formatLocalDate(lastReading)}>{children}</TodayContext>;
}

/** Returns the device's date, updated at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
