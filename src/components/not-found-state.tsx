import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { ScreenScrollView } from './screen-scroll-view';
import { useCloseScreen } from './use-close-screen';

/** The body of a screen whose route names something that does not exist. */
export function NotFoundState({ title }: { title: string }): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={SearchX}
        title={title}
        message="It may have been deleted, or the link is out of date."
      >
        <Button label="Go back" onPress={closeScreen} />
      </EmptyState>
    </ScreenScrollView>
  );
}
