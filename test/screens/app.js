import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { MINUTE, SECOND } from '@/lib/time';

import { wipeDisk } from '../fakes/storage';
import { resetStores } from '../fakes/zustand';

export { MINUTE, SECOND };

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Lets saves and reads finish. The clock stands still. */
const settle = () => act(() => jest.advanceTimersByTimeAsync(0));

async function launch(url) {
  resetStores();
  renderRouter('src/app', { initialUrl: url });
  await settle();
}

/** Opens a fresh install on the real routes, with the clock paused. */
export async function openApp(url = '/') {
  jest.useFakeTimers({ now: new Date('2027-01-09T15:00:00Z') });
  Dimensions.set({ window: PHONE, screen: PHONE });
  wipeDisk();
  await launch(url);
}

/** Kills the app, and opens it again `awayMs` later with only what it had saved. */
export async function relaunch(awayMs = 0, url = '/') {
  screen.unmount();
  jest.setSystemTime(Date.now() + awayMs);
  await launch(url);
}

/** Presses each test ID, or element, in turn. */
export async function tap(...targets) {
  for (const target of targets) {
    fireEvent.press(typeof target === 'string' ? screen.getByTestId(target) : target);
    await settle();
  }
}

/** Presses one of the elements that share a test ID. */
export const tapNth = (testID, index) => tap(screen.getAllByTestId(testID).at(index));

export async function fill(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await settle();
}

/** Moves the time on. Timers run for the last second only, as when a locked phone wakes. */
export async function advance(ms) {
  const awakeMs = Math.min(ms, SECOND);
  jest.setSystemTime(Date.now() + ms - awakeMs);
  // The monotonic clock moves too, or the app would take this for someone setting the device's clock.
  const monotonic = performance.now.bind(performance);
  performance.now = () => monotonic() + ms - awakeMs;
  await act(() => jest.advanceTimersByTimeAsync(awakeMs));
}

/** Someone sets the device's clock. No time passes. */
export function setDeviceClock(jumpMs) {
  jest.setSystemTime(Date.now() + jumpMs);
}

/** From a fresh install to Live Match. `choose` lists what else to tap on New Match. */
export async function startMatch({
  home = 'Harbour RFC',
  away = 'Old Millians',
  choose = [],
  kickOff = true,
} = {}) {
  await openApp();
  await tap('new-match');
  await fill('home-name', home);
  await fill('away-name', away);
  await tap(...choose, 'start-match');
  if (kickOff) await tap('clock-toggle');
}
