import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { fontFamilies, textSizes } from '@/theme/tokens';

import { FieldError } from './field-error';
import { IsInSheetContext } from './sheet';
import { Text } from './text';

// A style object, because BottomSheetTextInput does not take a className. A lineHeight would
// misalign a single line on iOS.
const INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingHorizontal: 0,
  paddingVertical: 12,
  fontFamily: fontFamilies.regular,
  fontSize: textSizes.body.fontSize,
};
const MULTILINE_STYLE: TextStyle = { height: 104, textAlignVertical: 'top' };

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'className' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** Keeps label for screen readers only, when a title above already names the field. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const focusClassName = isFocused ? 'border-content' : 'border-outline-muted';

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text aria-hidden variant="secondary" color="content-muted">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-button border bg-surface px-4 ${errorMessage ? 'border-danger' : focusClassName}`}
      >
        {leading}
        <Input
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors['content-muted']}
          cursorColor={colors.success}
          style={[INPUT_STYLE, inputProps.multiline && MULTILINE_STYLE, { color: colors.content }]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
