import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'autoFocus' | 'maxLength'
> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="content-muted" />}
      trailing={
        props.value !== '' && (
          <View className="-mr-4">
            <IconButton
              icon={X}
              label="Clear search"
              color="content-muted"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}
