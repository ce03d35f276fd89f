import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import type { SelectionOption } from '@/components/selection';
import { formatCount } from '@/lib/text/format-count';
import type { TransactionType } from '@/lib/transactions/transaction-type';
import { useRegion } from '@/services/region-provider';

import type { FilterScope } from './filter-sheet';
import type { ListParamsProps } from './list-params';
import { useFilterOptions } from './use-filter-options';

const TYPE_OPTIONS: readonly SelectionOption<TransactionType | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'income', label: 'Income' },
  { value: 'expense', label: 'Expenses' },
];

/** Active category and tag filters come first, so that they are in view on a narrow screen. */
export function FilterChips({
  params,
  onChange,
  onOpenSheet,
}: ListParamsProps & { onOpenSheet: (scope: FilterScope) => void }): ReactNode {
  const { data: options } = useFilterOptions();
  const rowRef = useRef<ScrollView>(null);
  const selectedIdCount = params.categoryIds.length + params.tagIds.length;

  useEffect(() => {
    rowRef.current?.scrollTo({ x: 0, animated: false });
  }, [selectedIdCount]);

  return (
    <ChipRow ref={rowRef}>
      <ActiveFilterChip
        noun="category"
        selectedIds={params.categoryIds}
        options={options?.categories}
        onClear={() => onChange({ categoryIds: [] })}
      />
      <ActiveFilterChip
        noun="tag"
        selectedIds={params.tagIds}
        options={options?.tags.map(({ id, name }) => ({ id, name: `#${name}` }))}
        onClear={() => onChange({ tagIds: [] })}
      />
      {selectedIdCount > 0 && <View className="my-2.5 w-px bg-outline-muted" />}
      {TYPE_OPTIONS.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === params.type}
          onPress={() => onChange({ type: value })}
        />
      ))}
      <Chip label="Category" trailingIcon={ChevronDown} onPress={() => onOpenSheet('categories')} />
      <Chip label="Tag" trailingIcon={ChevronDown} onPress={() => onOpenSheet('tags')} />
    </ChipRow>
  );
}

interface ActiveFilterChipProps {
  noun: string;
  /** Can include the id of an option that has since been deleted. */
  selectedIds: readonly string[];
  options: readonly { id: string; name: string }[] | undefined;
  onClear: () => void;
}

function ActiveFilterChip({
  noun,
  selectedIds,
  options,
  onClear,
}: ActiveFilterChipProps): ReactNode {
  const region = useRegion();
  if (selectedIds.length === 0) return null;
  const label =
    options && selectedIds.length === 1
      ? (options.find(({ id }) => id === selectedIds[0])?.name ?? `Deleted ${noun}`)
      : formatCount(selectedIds.length, noun, region);
  return (
    <Chip
      label={label}
      accessibilityLabel={`Clear filter: ${label}`}
      isSelected
      trailingIcon={X}
      onPress={onClear}
    />
  );
}
