import { type AnyColor, colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { type ColorScheme, palettes } from './tokens';

extend([a11yPlugin]);

/** The WCAG minimum for graphics. */
const MIN_CONTRAST_RATIO = 3;

export const COLOR_SCHEMES: readonly ColorScheme[] = ['light', 'dark'];

/** Returns the scheme in which colorHex is below MIN_CONTRAST_RATIO on background or surface. */
export function findLowContrastScheme(colorHex: string): ColorScheme | undefined {
  return COLOR_SCHEMES.find((scheme) =>
    [palettes[scheme].background, palettes[scheme].surface].some(
      (backgroundHex) => colord(colorHex).contrast(backgroundHex) < MIN_CONTRAST_RATIO,
    ),
  );
}

/**
 * Returns color as hex, with its lightness moved just far enough to reach MIN_CONTRAST_RATIO in both
 * schemes. The range that satisfies both is several lightness steps wide for every hue.
 */
export function getReadableColor(color: AnyColor): string {
  const hsl = colord(color).toHsl();
  let colorHex = colord(color).toHex();
  const failingScheme = findLowContrastScheme(colorHex);
  while (failingScheme && findLowContrastScheme(colorHex) === failingScheme) {
    hsl.l += failingScheme === 'light' ? -1 : 1;
    colorHex = colord(hsl).toHex();
  }
  return colorHex;
}
