import { differenceInDays } from 'date-fns/differenceInDays';

import { formatLocalDate } from '@/lib/dates/local-date';

export const CLOUD_RETENTION = { newestCount: 3, dayCount: 7, monthCount: 12 };
export const LOCAL_RETENTION_DAYS = 30;

interface DatedSnapshot {
  manifest: { createdAt: string };
}

export function sortNewestFirst<Snapshot extends DatedSnapshot>(snapshots: Snapshot[]): Snapshot[] {
  return [...snapshots].sort(
    (first, second) => Date.parse(second.manifest.createdAt) - Date.parse(first.manifest.createdAt),
  );
}

/** Only days and months that have a snapshot count, so a pause in use expires nothing. */
export function selectRetainedCloudSnapshots<Snapshot extends DatedSnapshot>(
  snapshots: Snapshot[],
): Snapshot[] {
  const days = new Set<string>();
  const months = new Set<string>();

  return sortNewestFirst(snapshots).filter(({ manifest }, index) => {
    const day = formatLocalDate(new Date(manifest.createdAt));
    const month = day.slice(0, 7);
    const isRetained =
      index < CLOUD_RETENTION.newestCount ||
      (!days.has(day) && days.size < CLOUD_RETENTION.dayCount) ||
      (!months.has(month) && months.size < CLOUD_RETENTION.monthCount);
    days.add(day);
    months.add(month);
    return isRetained;
  });
}

export function selectRetainedLocalSnapshots<Snapshot extends DatedSnapshot>(
  snapshots: Snapshot[],
): Snapshot[] {
  return snapshots.filter(
    ({ manifest }) => differenceInDays(new Date(), manifest.createdAt) < LOCAL_RETENTION_DAYS,
  );
}
