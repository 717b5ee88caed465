import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { results } from '../scenarios/results';
import { nameTeams, setup } from '../scenarios/setup';
import { sheetImport } from '../scenarios/sheet-import';
import { teamSheet } from '../scenarios/team-sheet';
import { advance, fill, openApp, SECOND, startMatch, tap } from './app';
import { runScenarios } from './scenarios';

const forms = {
  open: openApp,
  holds(expected) {
    for (const [testID, value] of Object.entries(expected))
      expect(screen.getByTestId(testID)).toHaveDisplayValue(value);
  },
  isChecked: (...testIDs) => testIDs.forEach((testID) => expect(screen.getByTestId(testID)).toBeChecked()),
  async hold(testID) {
    fireEvent(screen.getByTestId(testID), 'longPress');
    await advance(SECOND);
  },
};

for (const [name, scenario] of Object.entries({ ...setup, ...teamSheet, ...sheetImport, ...results })) {
  runScenarios({ [name]: (ui) => scenario({ ...ui, ...forms }) });
}

test('two quick taps on Start make one match', async () => {
  await nameTeams({ open: openApp, tap, fill });
  fireEvent.press(screen.getByTestId('start-match'));
  await tap('start-match', 'back');
  expect(screen.getAllByTestId('match-row')).toHaveLength(1);
});

test('going back by the navigator asks before dropping typed names', async () => {
  await startMatch();
  await forms.hold('jersey-10');
  await fill('sheet-name-10', 'Sam Jones');
  act(() => router.back());
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a screen reader can delete a match', async () => {
  await startMatch();
  await tap('back');
  fireEvent(screen.getByTestId('match-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await tap('confirm');
  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
});
