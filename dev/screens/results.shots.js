import { endPeriod, startPeriod } from '@/lib/match/period-commands';
import { MINUTE } from '@/lib/time';

import { seedMatch, storeMatches } from '../../test/browser/seed';
import { at, FULL_STEPS, LIVE_STEPS, LONG_NAMES, PAST_MATCHES, ROUT_STEPS, SHEETS } from '../demo-match';
import { tour } from './camera';

const DEMO = { sheets: SHEETS, setup: { venue: 'The Rec' } };

tour('sharing a live match', async (camera) => {
  await storeMatches(camera.page, PAST_MATCHES);
  await camera.app.open(await seedMatch(camera.page, LIVE_STEPS, DEMO));
  await camera.snapEach({
    log: ['open-log'],
    'log-scores': ['filter-score'],
    'log-edit': [camera.app.id('edit-event').first()],
    'log-edit-type': ['event-type'],
    'log-delete': ['cancel', 'cancel', camera.app.id('delete-event').first()],
    'log-add': ['cancel', 'add-event'],
    details: ['cancel', 'back', 'open-menu', 'open-details'],
    players: ['back', 'open-players'],
    player: ['player-row-10'],
    'share-text': ['cancel', 'back', 'open-share'],
    'share-card': ['share-format-card', 'share-tab-whatsapp'],
    'share-image': ['share-format-image'],
    'home-live': ['back', 'back'],
  });
});

for (const [kind, steps, match] of [
  ['usual', FULL_STEPS, DEMO],
  ['long', ROUT_STEPS, { sheets: SHEETS, setup: LONG_NAMES }],
]) {
  tour(`a ${kind} result`, async (camera) => {
    const { app, page, snap } = camera;
    await app.open(await seedMatch(page, steps, match));
    await snap(`summary-${kind}`);
    await app.id('open-details').scrollIntoViewIfNeeded();
    await camera.snapEach({
      [`summary-end-${kind}`]: [],
      [`export-${kind}`]: ['open-export'],
      [`again-${kind}`]: ['cancel', 'play-again'],
      [`home-${kind}`]: ['cancel', 'back'],
      [`season-${kind}`]: ['open-season', app.id('season-player').first()],
      [`season-results-${kind}`]: ['season-results'],
    });
  });
}

tour('a fresh install', async (camera) => {
  await camera.app.open();
  await camera.snapEach({
    'home-empty': [],
    'season-empty': ['open-season'],
    settings: ['back', 'open-settings'],
    licences: ['open-licences'],
  });
});

const halves = (...ends) =>
  ends.flatMap((end, index) => [
    [(ends[index - 1] ?? 0) * MINUTE, startPeriod],
    [end * MINUTE, endPeriod],
  ]);
const inOrder = (steps) => steps.sort((a, b) => a[0] - b[0]);

const CARDS = {
  usual: [FULL_STEPS, DEMO.setup, 'full'],
  score: [ROUT_STEPS, LONG_NAMES, 'score'],
  scoreless: [halves(40, 80), {}, 'full'],
  rout: [ROUT_STEPS, LONG_NAMES, 'full'],
  latest: [
    [
      [0, startPeriod],
      at(3, 'away', 'yellow', 6),
      at(8, 'home', 'try', 11),
      at(9, 'home', 'conversion', 10),
      at(12, 'away', 'sub', 2, { numberOn: 16 }),
    ],
    {},
    'since',
  ],
  'extra-time': [
    inOrder([
      ...halves(40, 80, 90, 100),
      at(20, 'home', 'try', 11),
      at(70, 'away', 'try', 8),
      at(97, 'away', 'dropGoal', 10),
    ]),
    { etEnabled: true },
    'full',
  ],
};

for (const [name, [steps, setup, scope]] of Object.entries(CARDS)) {
  tour(`the ${name} image card`, async ({ app, page, pathOf }) => {
    await app.open(await seedMatch(page, steps, { sheets: SHEETS, setup }));
    const download = page.waitForEvent('download');
    await app.tap('open-share', 'share-format-image', `share-scope-${scope}`, 'share-send');
    await (await download).saveAs(pathOf(`card-${name}`));
  });
}
