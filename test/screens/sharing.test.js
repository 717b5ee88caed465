import { act, screen } from '@testing-library/react-native';

import { record } from '@/lib/match/event-commands';
import { runCommand, useMatches } from '@/store/matches';

import { shareSheet } from '../fakes/share';
import { sharing } from '../scenarios/sharing';
import { startMatch, tap } from './app';
import { runScenarios } from './scenarios';

runScenarios(sharing);

const match = () => Object.values(useMatches.getState().docs)[0].match;
const preview = () => screen.getByTestId('share-preview');

async function shareATry(answer, ...choices) {
  Object.assign(shareSheet, { sent: [], answer });
  await startMatch();
  await tap('action-try', 'jersey-11', 'open-share', ...choices, 'share-send');
}

test('a share is recorded, and the next is two taps from the pad and back', async () => {
  await shareATry('shared', 'share-tab-whatsapp');
  expect(match().lastSharedAt).toBe('2027-01-09T15:00:00.000Z');
  await tap('action-penalty', 'open-share', 'share-send');
  expect(shareSheet.sent[1]).toEqual({
    kind: 'text',
    content: '*🏉 1′ Harbour RFC 8–0 Old Millians*\n\n1′ Penalty (Harbour RFC)',
  });
  await tap('open-share');
  expect(preview()).toHaveTextContent(/Nothing new/);
  await tap('share-repeat', 'share-send');
  expect(shareSheet.sent[2]).toEqual(shareSheet.sent[1]);
});

test.each([
  ['cancelled', 0],
  ['failed', 1],
])('a %s share records nothing and keeps the preview', async (answer, errors) => {
  await shareATry(answer);
  expect(match().lastSharedAt).toBeUndefined();
  expect(preview()).toHaveTextContent(/TRY/);
  expect(screen.queryAllByText(/Could not share/)).toHaveLength(errors);
});

test('where the platform cannot tell, "Not sent?" takes the mark back', async () => {
  await shareATry('unknown', 'share-format-image');
  expect(shareSheet.sent).toEqual([
    { kind: 'picture', content: 'Harbour RFC v Old Millians 2027-01-09.png' },
  ]);
  expect(match().lastSharedAt).toBeDefined();
  await tap('not-sent');
  expect(match().lastSharedAt).toBeUndefined();
});

test('an event logged while the share sheet is open is still news', async () => {
  let close;
  await shareATry(new Promise((resolve) => (close = resolve)));
  await act(async () => {
    runCommand(match().id, record({ team: 'away', type: 'dropGoal' }));
    close('shared');
  });
  await tap('open-share');
  expect(preview()).toHaveTextContent(/Millians 1′ Drop goal/);
});

test('an export leaves out an assessment until it is switched on', async () => {
  shareSheet.sent = [];
  await startMatch();
  await tap('action-hia', 'jersey-9', 'open-menu', 'open-summary');
  await tap('open-export', 'export-events', 'open-export', 'share-health', 'export-events');
  expect(shareSheet.sent.map(({ content }) => content.text.includes('HIA'))).toEqual([false, true]);
});
