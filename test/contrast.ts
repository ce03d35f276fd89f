import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string) {
  return colord(firstColor).contrast(secondColor);
}
