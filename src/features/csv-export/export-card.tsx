import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { DateRow } from '@/components/date-row';
import { RowGroup } from '@/components/row-group';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { getListSummary } from '@/database/transaction-totals';
import { runWithoutLocking } from '@/features/app-lock/run-without-locking';
import { useSettings } from '@/features/data/settings-context';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useOperation } from '@/features/data/use-operation';
import { TaskCard } from '@/features/import-export/task-card';
import { useProgressPct } from '@/features/import-export/use-progress-pct';
import { type DateRange, getMonthRange } from '@/lib/dates/periods';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { exportTransactions } from './export-transactions';

const SCOPE_OPTIONS = [
  { value: false, label: 'Everything' },
  { value: true, label: 'Date range' },
];

export function ExportCard(): ReactNode {
  const region = useRegion();
  const today = useToday();
  const [hasRange, setHasRange] = useState(false);
  const [selectedRange, setSelectedRange] = useState(getMonthRange(today));
  const [progressPct, onProgress] = useProgressPct();
  const range = hasRange ? selectedRange : undefined;
  const transactionCount = useDatabaseQuery(['export-summary', range], (database) =>
    getListSummary(database, { range }),
  ).data?.transactionCount;

  const sharing = useOperation({
    async operation(context) {
      onProgress(0);
      const path = await exportTransactions(context, { range, onProgress });
      await runWithoutLocking(() => context.fileSharing.shareFile(path, 'text/csv'));
    },
    errorMessage: "Couldn't export your entries. Free some space and try again.",
  });

  function getButtonLabel(): string {
    if (sharing.isPending) return `Exporting… ${progressPct}%`;
    if (transactionCount === undefined) return 'Export';
    if (transactionCount === 0) return hasRange ? 'No entries on these dates' : 'No entries yet';
    return `Export ${formatCount(transactionCount, 'entry', region)}`;
  }

  return (
    <TaskCard icon={Share} title="Export" subtitle="A CSV file for any spreadsheet">
      <SegmentedControl
        label="Entries to export"
        options={SCOPE_OPTIONS}
        value={hasRange}
        onChange={setHasRange}
      />
      {hasRange && <RangeFields range={selectedRange} onChange={setSelectedRange} />}
      <Button
        label={getButtonLabel()}
        variant="secondary"
        isDisabled={sharing.isPending || transactionCount === 0}
        onPress={sharing.run}
      />
      <Text variant="caption" color="content-muted" className="text-center">
        Leaves out receipt photos and budgets.
      </Text>
    </TaskCard>
  );
}

interface RangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Moving one end past the other moves both. */
function RangeFields({ range: { start, end }, onChange }: RangeFieldsProps): ReactNode {
  const { weekStart } = useSettings();
  return (
    <View className="-mx-4 -my-1">
      <RowGroup inset="icon">
        <DateRow
          label="From"
          value={start}
          weekStart={weekStart}
          onChange={(date) => onChange({ start: date, end: date > end ? date : end })}
        />
        <DateRow
          label="To"
          value={end}
          weekStart={weekStart}
          onChange={(date) => onChange({ start: date < start ? date : start, end: date })}
        />
      </RowGroup>
    </View>
  );
}
