import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coins from 'lucide-react-native/icons/coins';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { type ReactNode, useState } from 'react';

import { NavigationRow } from '@/components/navigation-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { CurrencySheet } from '@/features/currencies/currency-sheet';
import type { CsvOverrides } from '@/lib/csv/csv-types';

import type { ImportPreview } from './create-import-preview';

interface ImportOptionsProps {
  preview: ImportPreview;
  overrides: CsvOverrides;
  onChange: (change: CsvOverrides) => void;
  onOpenColumns: () => void;
}

export function ImportOptions({
  preview: { mapping, defaultCurrency, skippedGroups },
  overrides: { includesTransfers },
  onChange,
  onOpenColumns,
}: ImportOptionsProps): ReactNode {
  const [isCurrencyOpen, setIsCurrencyOpen] = useState(false);
  const hasTransfers =
    includesTransfers !== undefined || skippedGroups.some(({ reason }) => reason === 'transfer');

  return (
    <Section title="How the file is read">
      <RowGroup inset="icon">
        <NavigationRow icon={Columns3} label="Columns" onPress={onOpenColumns} />
        {mapping.currency === undefined && (
          <NavigationRow
            icon={Coins}
            label="Default currency"
            value={defaultCurrency}
            onPress={() => setIsCurrencyOpen(true)}
          />
        )}
        {hasTransfers && (
          <SwitchRow
            icon={ArrowLeftRight}
            label="Import transfers too"
            description="If they are payments to or from other people"
            value={includesTransfers ?? false}
            onChange={(value) => onChange({ includesTransfers: value })}
          />
        )}
      </RowGroup>
      {isCurrencyOpen && (
        <CurrencySheet
          value={defaultCurrency}
          onChange={(currency) => onChange({ defaultCurrency: currency })}
          onClose={() => setIsCurrencyOpen(false)}
        />
      )}
    </Section>
  );
}
