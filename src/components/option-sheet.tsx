import type { ReactNode } from 'react';

import { OptionRow } from './option-row';
import { RowGroup } from './row-group';
import type { SelectionProps } from './selection';
import { Sheet, type SheetProps } from './sheet';

/** A sheet that selects one option and closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectionProps<Value> & Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              if (option.value !== value) onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
