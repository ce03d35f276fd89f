import { router, useNavigation } from 'expo-router';

/** Returns a function that leaves the current screen. A repeated call does not pop another one. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
