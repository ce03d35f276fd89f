import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { OptionRow } from '@/components/option-row';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { assignColumn } from '@/lib/csv/columns/assign-column';
import { sampleColumns } from '@/lib/csv/columns/column-sample';
import type { ColumnMapping, CsvField, CsvTable } from '@/lib/csv/csv-types';
import { truncateText } from '@/lib/text/truncate-text';

interface ColumnMappingSheetProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

interface FieldOption {
  field: CsvField;
  label: string;
  /** Listed only when the file has a column for it. */
  isRare?: boolean;
}

const FIELD_OPTIONS: readonly FieldOption[] = [
  { field: 'date', label: 'Date' },
  { field: 'time', label: 'Time' },
  { field: 'amount', label: 'Amount' },
  { field: 'debit', label: 'Money out' },
  { field: 'credit', label: 'Money in' },
  { field: 'type', label: 'Income or expense' },
  { field: 'category', label: 'Category' },
  { field: 'payee', label: 'Payee' },
  { field: 'note', label: 'Note' },
  { field: 'description', label: 'Description', isRare: true },
  { field: 'tags', label: 'Tags' },
  { field: 'currency', label: 'Currency' },
  { field: 'rate', label: 'Exchange rate' },
  { field: 'fee', label: 'Fee', isRare: true },
  { field: 'baseAmount', label: 'Converted amount', isRare: true },
  { field: 'baseCurrency', label: 'Converted to', isRare: true },
  { field: 'transfer', label: 'Transfer', isRare: true },
  { field: 'status', label: 'Status', isRare: true },
  { field: 'archived', label: 'Archived', isRare: true },
];

const SAMPLE_VALUE_COUNT = 2;
const SAMPLE_VALUE_LENGTH = 28;

export function ColumnMappingSheet(props: ColumnMappingSheetProps): ReactNode {
  const { table, mapping, onClose } = props;
  const [editedOption, setEditedOption] = useState<FieldOption | null>(null);
  // Fixed on mount, so that a row stays when its column is removed.
  const [options] = useState(() =>
    FIELD_OPTIONS.filter(({ field, isRare }) => !isRare || mapping[field] !== undefined),
  );

  return (
    <>
      <Sheet title="Columns" onClose={onClose}>
        <Text color="content-muted">
          An entry needs a date, and either an amount or money out and in.
        </Text>
        <RowGroup>
          {options.map((option) => {
            const columnIndex = mapping[option.field];
            const columnName = getColumnName(table, columnIndex);
            return (
              <Row
                key={option.field}
                aria-label={`${option.label}, ${columnName}`}
                onPress={() => setEditedOption(option)}
                className="min-h-12"
              >
                <Text className="shrink">{option.label}</Text>
                <Text
                  variant={columnIndex === undefined ? 'body' : 'emphasis'}
                  color={columnIndex === undefined ? 'content-muted' : 'content'}
                  numberOfLines={2}
                  className="min-w-[30%] flex-1 text-right"
                >
                  {columnName}
                </Text>
                <Icon icon={ChevronRight} color="content-muted" size={18} />
              </Row>
            );
          })}
        </RowGroup>
        <Button label="Done" onPress={onClose} />
      </Sheet>
      {editedOption && (
        <ColumnSheet {...props} option={editedOption} onClose={() => setEditedOption(null)} />
      )}
    </>
  );
}

function ColumnSheet({
  table,
  mapping,
  option: { field, label },
  onChange,
  onClose,
}: ColumnMappingSheetProps & { option: FieldOption }): ReactNode {
  const choices = [...sampleColumns(table), { index: undefined, values: [] }];
  return (
    <Sheet title={label} onClose={onClose}>
      <RowGroup>
        {choices.map(({ index, values }) => (
          <OptionRow
            key={index ?? 'none'}
            label={getColumnName(table, index)}
            description={[...new Set(values)]
              .slice(0, SAMPLE_VALUE_COUNT)
              .map((value) => truncateText(value, SAMPLE_VALUE_LENGTH))
              .join(' · ')}
            isSelected={mapping[field] === index}
            onPress={() => {
              onClose();
              onChange(assignColumn(mapping, field, index));
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function getColumnName(table: CsvTable, columnIndex: number | undefined): string {
  if (columnIndex === undefined) return 'None';
  return table.headers[columnIndex] || `Column ${columnIndex + 1}`;
}
