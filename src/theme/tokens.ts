// The only definition of the app's colours and fonts. Tailwind, SVG props and app.config.ts read it.
// success, warning and danger fill shapes (3:1 contrast); their -content tokens are for text (4.5:1).

const lightColors = {
  background: '#f8f2e7',
  surface: '#fffdf7',
  'surface-muted': '#ede4d3',
  divider: '#e6dccb',
  outline: '#1f201d',
  'outline-muted': '#8f8674',
  shadow: '#171714',
  content: '#171714',
  'content-muted': '#68645c',
  primary: '#69d89d',
  'on-primary': '#102319',
  success: '#278a59',
  'success-content': '#1c7249',
  'success-surface': '#e7f8ef',
  warning: '#b87400',
  'warning-content': '#7a5200',
  'warning-surface': '#fff1bd',
  danger: '#d93a3a',
  'danger-content': '#bb2a2a',
  'danger-surface': '#fff0ef',
  'inverse-surface': '#171714',
  'inverse-content': '#fffdf7',
  backdrop: '#17171473',
};

export type ColorToken = keyof typeof lightColors;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Palette = {
  background: '#1b1a16',
  surface: '#27251f',
  'surface-muted': '#36332b',
  divider: '#3a372e',
  outline: '#f0e8d8',
  'outline-muted': '#8f8674',
  shadow: '#79705d',
  content: '#f6f0e3',
  'content-muted': '#b9b1a1',
  primary: '#69d89d',
  'on-primary': '#102319',
  success: '#4cc38a',
  'success-content': '#7fe0ad',
  'success-surface': '#1f3a2d',
  warning: '#f6c84a',
  'warning-content': '#ffdc7d',
  'warning-surface': '#40350f',
  danger: '#ff7a70',
  'danger-content': '#ff9d94',
  'danger-surface': '#402522',
  'inverse-surface': '#454136',
  'inverse-content': '#f6f0e3',
  backdrop: '#000000a6',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors };

/** Each reaches 3:1 on background and surface in both palettes. */
export const categoryColors = {
  orange: '#c8661b',
  teal: '#148e83',
  blue: '#3f7fd6',
  purple: '#9063cf',
  pink: '#cc4f96',
  olive: '#7c8523',
  brown: '#a0744a',
  slate: '#6b7a90',
  cyan: '#1c8fb5',
  indigo: '#6f74dd',
  orchid: '#b25cc4',
  rose: '#a8706f',
};

/** One family for each weight, because Android does not select a custom font by fontWeight. */
export const fontFamilies = {
  regular: 'BricolageGrotesque_400Regular',
  medium: 'BricolageGrotesque_500Medium',
  semibold: 'BricolageGrotesque_600SemiBold',
  bold: 'BricolageGrotesque_700Bold',
  extrabold: 'BricolageGrotesque_800ExtraBold',
};

export const textSizes = {
  display: { fontSize: 52, lineHeight: 60 },
  displaySmall: { fontSize: 44, lineHeight: 52 },
  title: { fontSize: 28, lineHeight: 34 },
  subtitle: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 24 },
  button: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  emphasis: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20 },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 16 },
};

export type TextVariant = keyof typeof textSizes;

export const ANIMATION_DURATION_MS = 220;
