/** Thursday 18 March 2027, in the test file's time zone. */
export const DEFAULT_NOW = '2027-03-18T17:42:00';

/** Installs fake timers at a local time. Promises and microtasks still run by themselves. */
export function setClock(localDateTime = DEFAULT_NOW) {
  jest.useFakeTimers({ now: new Date(localDateTime), doNotFake: ['nextTick', 'queueMicrotask'] });
}
