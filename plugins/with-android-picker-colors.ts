import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins';

import { type ColorScheme, type ColorToken, palettes } from '../src/theme/tokens';

function getThemedColor(token: ColorToken): Record<ColorScheme, string> {
  return { light: palettes.light[token], dark: palettes.dark[token] };
}

// The library's styles extend a light theme, so dark mode needs every colour set.
const PICKER_COLORS = {
  datePicker: {
    colorAccent: getThemedColor('success-content'),
    colorControlActivated: getThemedColor('success-content'),
    textColorPrimary: getThemedColor('content'),
    textColorPrimaryInverse: getThemedColor('surface'),
    textColorSecondary: getThemedColor('content-muted'),
    textColorSecondaryInverse: getThemedColor('surface-muted'),
    windowBackground: getThemedColor('surface'),
  },
  timePicker: {
    headerBackground: getThemedColor('success-content'),
    numbersBackgroundColor: getThemedColor('background'),
    numbersSelectorColor: getThemedColor('success-content'),
    numbersTextColor: getThemedColor('content'),
  },
};

/** The time picker's buttons and text selection handles take the app theme's accent colour. */
const withAccentColor: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/datePicker_colorAccent',
    });
    return stylesConfig;
  });

/** Android's date and time dialogs take their colours from resources, not from props. */
const withAndroidPickerColors: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['@react-native-community/datetimepicker', { android: PICKER_COLORS }],
    withAccentColor,
  ]);

export default withAndroidPickerColors;
