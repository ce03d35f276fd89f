import { Appearance, TextInput } from 'react-native';

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function installBrowserPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? '' : colorScheme;
  };

  // TextField draws its own focus border, and a phone's scroll bars take no width.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none } * { scrollbar-width: none }';
  document.head.append(style);

  // A browser scrolls a clipped view to reveal a focused field, which would displace a sheet.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (!(target instanceof Element) || target.scrollTop === 0) return;
      if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
    },
    { capture: true },
  );
}
