import Delete from 'lucide-react-native/icons/delete';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type AmountKey, isOperator, OPERATOR_SYMBOLS } from '@/lib/money/amount-expression';

import { Icon } from './icon';
import { Text } from './text';

const KEY_ROWS: readonly (readonly AmountKey[])[] = [
  ['1', '2', '3', '/'],
  ['4', '5', '6', '*'],
  ['7', '8', '9', '-'],
  ['.', '0', 'backspace', '+'],
];

const KEY_LABELS: Partial<Record<AmountKey, string>> = {
  '.': 'Decimal separator',
  backspace: 'Backspace',
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Times',
  '/': 'Divided by',
};

interface KeypadProps {
  /** null hides the key, for a currency with no minor digits. */
  decimalSeparator: string | null;
  isCompact: boolean;
  onKeyPress: (key: AmountKey) => void;
}

export const Keypad = memo(function Keypad({
  decimalSeparator,
  isCompact,
  onKeyPress,
}: KeypadProps): ReactNode {
  const gapClassName = isCompact ? 'gap-1' : 'gap-2';
  return (
    <View className={gapClassName}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View
          key={rowIndex}
          className={`flex-row ${gapClassName} ${isCompact ? 'h-11' : 'h-[54px]'}`}
        >
          {keys.map((key) =>
            key === '.' && decimalSeparator === null ? (
              <View key={key} className="flex-[3]" />
            ) : (
              <Pressable
                key={key}
                role="button"
                aria-label={KEY_LABELS[key] ?? key}
                hitSlop={2}
                onPress={() => onKeyPress(key)}
                onLongPress={key === 'backspace' ? () => onKeyPress('clear') : undefined}
                className={`items-center justify-center rounded-button active:bg-divider ${isOperator(key) ? 'flex-[2] bg-surface-muted' : 'flex-[3] bg-surface'}`}
              >
                <KeyFace amountKey={key}>{key === '.' ? decimalSeparator : key}</KeyFace>
              </Pressable>
            ),
          )}
        </View>
      ))}
    </View>
  );
});

function KeyFace({ amountKey, children }: PropsWithChildren<{ amountKey: AmountKey }>): ReactNode {
  if (amountKey === 'backspace') return <Icon icon={Delete} size={24} />;
  return (
    <Text
      variant="subtitle"
      color={isOperator(amountKey) ? 'content-muted' : 'content'}
      maxFontSizeMultiplier={1.4}
    >
      {isOperator(amountKey) ? OPERATOR_SYMBOLS[amountKey] : children}
    </Text>
  );
}
