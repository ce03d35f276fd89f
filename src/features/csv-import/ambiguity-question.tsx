import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { OptionRow } from '@/components/option-row';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import type { CsvAmbiguity, CsvOverrides, DateOrder } from '@/lib/csv/csv-types';
import { formatFullDate } from '@/lib/dates/format-date';
import { formatMoney } from '@/lib/money/format-money';
import type { Region } from '@/lib/region/region';
import { useRegion } from '@/services/region-provider';

interface Question {
  title: string;
  options: { value: CsvAmbiguity['value']; label: string; description?: string }[];
}

interface AmbiguityQuestionProps {
  ambiguity: CsvAmbiguity;
  overrides: CsvOverrides;
  onChange: (change: CsvOverrides) => void;
}

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

/** Shows a cell that has more than one reading. The chosen reading applies to the whole file. */
export function AmbiguityQuestion({
  ambiguity,
  overrides,
  onChange,
}: AmbiguityQuestionProps): ReactNode {
  const { title, options } = createQuestion(ambiguity, useRegion());
  const selectedValue = overrides[ambiguity.kind] ?? ambiguity.value;
  return (
    <View role="radiogroup" aria-label={title}>
      <RowGroup>
        <View accessible className="flex-row gap-3 bg-warning-surface px-4 py-3">
          <Icon icon={CircleQuestionMark} color="warning-content" />
          <View className="flex-1">
            <Text variant="label" color="warning-content">
              {title}
            </Text>
            <Text variant="secondary" color="warning-content">
              For row {ambiguity.rowNumber} and every row like it
            </Text>
          </View>
        </View>
        {options.map(({ value, label, description }) => (
          <OptionRow
            key={value}
            label={label}
            description={description}
            isSelected={value === selectedValue}
            onPress={() => onChange({ [ambiguity.kind]: value })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

function createQuestion(ambiguity: CsvAmbiguity, region: Region): Question {
  const quotedCell = `“${ambiguity.cellText}”`;
  switch (ambiguity.kind) {
    case 'dateOrder':
      return {
        title: `Which date is ${quotedCell}?`,
        options: ambiguity.readings.map(({ order, date }) => ({
          value: order,
          label: date ? formatFullDate(date, region) : 'Not a date',
          description: DATE_ORDER_LABELS[order],
        })),
      };
    case 'markRole':
      return {
        title: `How much is ${quotedCell}?`,
        options: (['grouping', 'decimal'] as const).map((role) => ({
          value: role,
          label: formatMoney(ambiguity.amountMinorByRole[role], ambiguity.currency, region),
          description:
            role === 'grouping' ? 'The mark separates thousands' : 'The mark starts the decimals',
        })),
      };
    case 'positiveType':
      return {
        title: `What is a positive amount, like ${quotedCell}?`,
        options: [
          { value: 'expense', label: 'An expense' },
          { value: 'income', label: 'Income' },
        ],
      };
    case 'oppositeSign':
      return {
        title: `Why does ${quotedCell} have a different sign?`,
        options: [
          {
            value: 'reversal',
            label: "It's a refund",
            description: 'The money went the other way',
          },
          { value: 'ignored', label: 'No reason', description: 'Ignore the sign' },
        ],
      };
  }
}
