import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { discipline } from '../scenarios/discipline';
import { advance, MINUTE, startMatch, tap } from './app';
import { runScenarios } from './scenarios';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));
beforeEach(() => jest.clearAllMocks());

runScenarios(discipline);

test('an expiry vibrates once, on a screen that was kept awake', async () => {
  await startMatch();
  await tap('action-yellow', 'jersey-6', 'open-log');
  await advance(9 * MINUTE);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(notificationAsync).not.toHaveBeenCalled();
  await advance(MINUTE);
  await tap('back', 'action-try');
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a slow press attributes a waiting action, and otherwise opens the team sheet', async () => {
  await startMatch();
  await tap('action-try');
  fireEvent(screen.getByTestId('jersey-11'), 'longPress');
  expect(screen.getByTestId('jersey-11-points')).toHaveTextContent('5');
  fireEvent(screen.getByTestId('jersey-11'), 'longPress');
  expect(await screen.findByTestId('sheet-name-11')).toBeOnTheScreen();
});
