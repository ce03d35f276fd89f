import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

/** Chips that scroll horizontally to the screen's edges. The parent must have the screen gutter. */
export function ChipRow({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter py-0.5"
    >
      {children}
    </ScrollView>
  );
}
