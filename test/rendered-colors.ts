import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** react-native-svg passes a fill to the native view as an ARGB integer. */
export function getSvgFill(element) {
  return `#${(element.props.fill.payload & 0xffffff).toString(16).padStart(6, '0')}`;
}

export function getMeterColor(name: string) {
  return getSvgFill(within(screen.getByRole('progressbar', { name })).getByTestId('meter-fill'));
}

function getBackgroundColor(element) {
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : null;
  return style?.backgroundColor ?? getBackgroundColor(element.parent);
}

/** Returns the colour of every visible text and of the nearest background behind it. */
export function listTextColors() {
  return screen.getAllByText(/\S/).map((element) => ({
    color: StyleSheet.flatten(element.props.style).color,
    backgroundColor: getBackgroundColor(element),
  }));
}
