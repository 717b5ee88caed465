import { readFileSync } from 'node:fs';

import { elapsedMs } from '@/lib/match/clock';
import { activeTimers } from '@/lib/match/timers';
import { MINUTE } from '@/lib/time';

import { filePicker } from '../fakes/files';
import { disk } from '../fakes/storage';
import stored from '../fixtures/stored/storage-1.json';
import { launchApp } from './app';

// The samples are what released versions wrote. They are never edited: a new version adds its own.

const [FINISHED, LIVE] = Object.keys(stored)
  .filter((key) => key.startsWith('match:'))
  .map((key) => stored[key]);

beforeEach(() => jest.setSystemTime(Date.parse(LIVE.match.createdAt) + 10 * MINUTE));

async function expectSample(app) {
  expect(app.state()).toMatchObject({
    unreadable: [],
    rows: [
      { awayName: 'Vale College', status: 'live', score: { home: 3, away: 5 } },
      { awayName: 'Old Millians', status: 'finished', score: { home: 6, away: 2 } },
    ],
  });
  const { match, players, events } = FINISHED;
  expect(await app.openMatch(match.id)).toMatchObject({ match, players, events });
  const live = app.loadedMatch(LIVE.match.id);
  expect(elapsedMs(live.match, Date.now())).toBe(10 * MINUTE);
  expect(activeTimers(live, Date.now())).toMatchObject([{ kind: 'sinBin', leftMs: 5 * MINUTE }]);
  expect(app.useSettings.getState()).toMatchObject(stored.settings.value);
  expect(app.useRuleSets.getState()).toMatchObject(stored['rule-sets'].value);
}

test('storage written by version 1 opens', async () => {
  disk.data = new Map(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
  await expectSample(await launchApp());
  expect(jest.requireActual('@/store/draft').useDraft.getState()).toMatchObject(stored.draft.value);
});

test('a backup written by version 1 restores', async () => {
  filePicker.text = readFileSync(require.resolve('../fixtures/stored/backup-1.ruckside'), 'utf8');
  const app = await launchApp();
  await app.previewRestore();
  await app.restore(app.useBackupTask.getState().preview.backup, true);
  await expectSample(app);
});
