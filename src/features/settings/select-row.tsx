import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';

import { NavigationRow } from '@/components/navigation-row';
import { OptionSheet } from '@/components/option-sheet';
import type { SelectionProps } from '@/components/selection';

interface SelectRowProps<Value> extends SelectionProps<Value> {
  icon: LucideIcon;
  label: string;
}

/** A row that shows the selected option and opens a sheet of all options. */
export function SelectRow<Value>({ icon, label, ...selection }: SelectRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <>
      <NavigationRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet title={label} onClose={() => setIsSheetOpen(false)} {...selection} />
      )}
    </>
  );
}
