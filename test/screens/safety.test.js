import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { filePicker } from '../fakes/files';
import { shareSheet } from '../fakes/share';
import { disk } from '../fakes/storage';
import { clockFaults } from '../scenarios/clock-faults';
import { advance, MINUTE, openApp, relaunch, setDeviceClock, startMatch, tap } from './app';
import { runScenarios } from './scenarios';

jest.mock('@/device/files', () => jest.requireActual('../fakes/files'));
jest.mock('@/components/players/player-table', () => ({
  PlayerTable() {
    throw new Error('No table today');
  },
}));

runScenarios(clockFaults);

test('time asleep, when only the wall clock runs, is not taken for a jump', async () => {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const become = (state) =>
    act(async () => {
      AppState.currentState = state;
      [...listeners].forEach((listener) => listener(state));
    });
  await startMatch();
  await become('background');
  setDeviceClock(12 * MINUTE);
  await become('active');
  expect(screen.getByTestId('clock')).toHaveTextContent('12:00');
});

test('a screen that crashes leads back to the running match', async () => {
  await startMatch();
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await tap('action-penaltyTry', 'open-players');
  expect(screen.getByText('Harbour RFC 7–0 Old Millians')).toBeVisible();
  await advance(MINUTE);
  await tap('leave-crash');
  log.mockRestore();
  expect(screen.getByTestId('clock')).toHaveTextContent('01:00');
});

test('a match from a newer version is named on Home', async () => {
  await startMatch();
  for (const [key, text] of disk.data) disk.data.set(key, text.replace('"version":1', '"version":2'));
  await relaunch();
  await tap('open-unreadable');
  expect(screen.getByTestId('unreadable-match')).toHaveTextContent(
    /Harbour RFC v Old Millians.*Update the app/,
  );
});

test('a backup goes out through the share sheet, and is previewed and restored on a new phone', async () => {
  await startMatch();
  await tap('action-try', 'jersey-11', 'back', 'open-settings', 'back-up');
  const { name, text } = shareSheet.sent.at(-1).content;
  expect(name).toBe('Ruckside backup 2027-01-09.ruckside');

  screen.unmount();
  await openApp();
  filePicker.text = text.slice(0, -20);
  await tap('open-settings', 'restore-backup');
  expect(screen.getByTestId('backup-problem')).toHaveTextContent(/cut off/);
  filePicker.text = text;
  await tap('confirm', 'restore-backup');
  expect(screen.getByTestId('restore-part')).toHaveTextContent('1 match to add');
  await tap('confirm', 'back', 'match-row');
  expect(screen.getByTestId('jersey-11-points')).toHaveTextContent('5');
});
