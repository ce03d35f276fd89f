import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { type ColorScheme, type Palette, palettes } from './tokens';

export interface Theme {
  colorScheme: ColorScheme;
  /** For props that take a colour value. Use a class name everywhere else. */
  colors: Palette;
}

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]);
  return vars(Object.fromEntries(entries));
}

const colorVariables = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

const ColorSchemeContext = createContext<ColorScheme>('light');

/** Fills its parent and applies one palette to its children. Providers can be nested. */
export function ThemeProvider({
  colorScheme,
  children,
}: PropsWithChildren<{ colorScheme: ColorScheme }>): ReactNode {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={colorVariables[colorScheme]}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}

export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: palettes[colorScheme] };
}
