import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { ErrorState } from '@/components/error-state';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Skeleton } from '@/components/skeleton';
import { SwitchRow } from '@/components/switch-row';

import { CategoryChoices, TagChoices } from './filter-choices';
import { CLEARED_FILTERS, hasFilters, type ListParamsProps } from './list-params';
import { type FilterOptions, useFilterOptions } from './use-filter-options';

export type FilterScope = 'all' | 'categories' | 'tags';

const TITLES: Record<FilterScope, string> = {
  all: 'Filters',
  categories: 'Filter by category',
  tags: 'Filter by tag',
};

interface FilterFieldsProps extends ListParamsProps {
  scope: FilterScope;
}

/** Each change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({
  onClose,
  ...fieldProps
}: FilterFieldsProps & { onClose: () => void }): ReactNode {
  const { scope, params, onChange } = fieldProps;
  const query = useFilterOptions();
  return (
    <Sheet title={TITLES[scope]} onClose={onClose}>
      {query.isPending && <Skeleton heights={[52, 148]} />}
      {query.isError && <ErrorState title="Couldn't load the filters" onRetry={query.refetch} />}
      {query.isSuccess && (
        <>
          <FilterFields {...fieldProps} options={query.data} />
          <Button label="Done" onPress={onClose} className="mt-2" />
          <Button
            label="Clear filters"
            variant="text"
            isDisabled={!hasFilters(params)}
            onPress={() => onChange(CLEARED_FILTERS)}
          />
        </>
      )}
    </Sheet>
  );
}

function FilterFields({
  scope,
  options,
  params,
  onChange,
}: FilterFieldsProps & { options: FilterOptions }): ReactNode {
  const categoryChoices = (
    <CategoryChoices
      options={options.categories}
      selectedIds={params.categoryIds}
      onChange={(categoryIds) => onChange({ categoryIds })}
    />
  );
  const tagChoices = (
    <TagChoices
      options={options.tags}
      selectedIds={params.tagIds}
      onChange={(tagIds) => onChange({ tagIds })}
    />
  );

  if (scope === 'categories') return categoryChoices;
  if (scope === 'tags') return tagChoices;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Archive}
          label="Show archived"
          description="They always count in totals"
          value={params.includeArchived}
          onChange={(includeArchived) => onChange({ includeArchived })}
        />
      </RowGroup>
      <Section title="Categories">{categoryChoices}</Section>
      <Section title="Tags">{tagChoices}</Section>
    </>
  );
}
