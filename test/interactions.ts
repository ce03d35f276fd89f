import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { getKeyLabel } from './key-labels';

// A query result, a navigation or a sheet each take a frame, and they can chain.
const FLUSH_FRAME_COUNT = 6;
const FRAME_DURATION_MS = 17;

const appStateListeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending queries, renders and animation frames. Every helper here ends with it. */
export async function flushUpdates() {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex++)
    await advanceTime(FRAME_DURATION_MS);
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export function openTab(name: string) {
  return pressByRole('tab', name);
}

/** Presses keypad keys: digits, ".", operators, and "<" for Backspace. */
export async function typeAmount(keys: string) {
  for (const key of keys) fireEvent.press(screen.getByLabelText(getKeyLabel(key)));
  await flushUpdates();
}

export async function typeText(label: string, text: string) {
  const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  fireEvent.changeText(input, text);
  await flushUpdates();
}

/** Opens a DateRow or TimeRow and picks a local date and time, such as "2026-01-31T23:30". */
export async function pickDateTime(rowName: string | RegExp, localDateTime: string) {
  await pressButton(rowName);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(localDateTime));
  fireEvent(screen.getByTestId('date-picker'), 'close');
  await flushUpdates();
}

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}

export function setWindowSize({ width, height, fontScale = 1 }) {
  const size = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: size, screen: size });
}
