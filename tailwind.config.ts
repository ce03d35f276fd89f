import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { fontFamilies, palettes, textSizes } from './src/theme/tokens';

// ThemeProvider sets these variables, so one class name serves both themes.
const colors = Object.keys(palettes.light).map((token) => [token, `var(--color-${token})`]);

const fontSizes = Object.entries(textSizes).map(([variant, { fontSize, lineHeight }]) => [
  variant,
  [`${fontSize}px`, `${lineHeight}px`],
]);

const config: Config = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.*'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  // font-bold and the other weight classes select a font family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
    fontFamily: fontFamilies,
    fontSize: Object.fromEntries(fontSizes),
    extend: {
      borderRadius: { chip: '12px', button: '14px', card: '16px', sheet: '24px' },
      spacing: { gutter: '20px', button: '52px', row: '62px' },
    },
  },
};

export default config;
