import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_500Medium } from '@expo-google-fonts/bricolage-grotesque/500Medium';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens';

/** Returns true once the bundled fonts have loaded, or have failed and the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: BricolageGrotesque_400Regular,
    [fontFamilies.medium]: BricolageGrotesque_500Medium,
    [fontFamilies.semibold]: BricolageGrotesque_600SemiBold,
    [fontFamilies.bold]: BricolageGrotesque_700Bold,
    [fontFamilies.extrabold]: BricolageGrotesque_800ExtraBold,
  });
  return isLoaded || error !== null;
}
