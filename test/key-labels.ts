const KEY_LABELS = {
  '.': 'Decimal separator',
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Times',
  '/': 'Divided by',
  '<': 'Backspace',
};

/** Returns the accessibility label of the keypad key for a character; "<" is Backspace. */
export function getKeyLabel(character: string): string {
  return KEY_LABELS[character] ?? character;
}
