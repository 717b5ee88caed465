import { applyDraft, draftOf, strandedKick } from '@/lib/log/draft';
import { actionsIn, filteredLog } from '@/lib/log/groups';
import { eventLabel } from '@/lib/match/wording';
import { endPeriod } from '@/lib/match/period-commands';
import { MINUTE } from '@/lib/time';

import { playMatch } from '../fixtures/match';

test('a filter keeps one group between the bands, which keep the whole score', () => {
  const game = playMatch();
  game.log('home', 'try', 11);
  game.log('away', 'yellow', 6);
  const cards = filteredLog(game.run(endPeriod).doc, 'card');
  expect(cards.map(({ event }) => event.type)).toEqual(['periodStart', 'yellow', 'halfTime']);
  expect(cards.at(-1).score).toEqual({ home: 5, away: 0 });
  expect(filteredLog(game.doc, 'sub')).toEqual([]);
});

test.each([
  ['touch', 'score', ['Try', 'Penalty try']],
  ['touch', 'stat', ['Knock-on', 'Penalty conceded']],
  ['league', 'score', ['Try', 'Conversion', 'Penalty', 'Drop goal', 'Long-range drop goal', 'Penalty try']],
])('%s offers only its own %s events', (format, group, labels) => {
  expect(actionsIn(playMatch({ format }).doc.match, group).map(eventLabel)).toEqual(labels);
});

describe('editing a converted try', () => {
  function edit(changes) {
    const game = playMatch().wait(20 * MINUTE);
    const scored = game.log('home', 'try', 11);
    game.wait(MINUTE).log('home', 'conversion', 10);
    const before = game.doc;
    const draft = { ...draftOf(scored), ...changes };
    const { doc } = game.run(applyDraft(scored, draft, strandedKick(before, scored, draft)));
    return {
      changed: doc !== before,
      log: doc.events.slice(1).map(({ team, type, clockMs }) => `${team} ${type} ${clockMs / MINUTE}`),
    };
  }

  test.each([
    [{ clockMs: 5 * MINUTE }, ['home try 5', 'home conversion 6']],
    [{ clockMs: 21 * MINUTE }, ['home try 21', 'home conversion 21']],
    [{ team: 'away', type: 'penalty' }, ['away penalty 20', 'home conversion 21']],
  ])('with %j gives %j', (changes, log) => expect(edit(changes).log).toEqual(log));

  test('with no change leaves the match as it was', () => expect(edit({}).changed).toBe(false));
});
