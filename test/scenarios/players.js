import { MINUTE } from '@/lib/time';

/** The names in the table, with these numbers first and the rest in number order. */
function ledBy(...first) {
  const rest = Array.from({ length: 23 }, (_, index) => index + 1).filter(
    (number) => !first.includes(number),
  );
  return { 'player-name': [...first, ...rest].map((number) => `No. ${number}`) };
}

export const players = {
  async 'a replacement at 50:00 plays 30 minutes, and minutes follow a correction'(ui) {
    await ui.startMatch();
    await ui.advance(40 * MINUTE);
    await ui.tap('end-period');
    await ui.advance(10 * MINUTE);
    await ui.tap('clock-toggle');
    await ui.advance(10 * MINUTE);
    await ui.tap('action-sub', 'sub-off-2', 'sub-on-16', 'confirm');
    await ui.advance(30 * MINUTE);
    await ui.tap('end-period');
    await ui.shows('Reopen');
    await ui.tap('open-players');
    await ui.reads({
      'player-16-minutes': '30',
      'player-16-points': '–',
      'player-2-minutes': '50',
      'player-1-minutes': '80',
      'player-17-minutes': '–',
      'player-row-16': /On 51′ for 2/,
      'players-subs-used': '1 of 8',
    });

    await ui.tap('back', 'open-log', 'edit-event');
    await ui.fill('event-time-minutes', '35');
    await ui.tap('confirm', 'back', 'open-players');
    await ui.reads({ 'player-16-minutes': '45', 'player-2-minutes': '35' });
  },

  async 'a sin-bin counts down on its row, and minutes go on once it is served'(ui) {
    await ui.startMatch();
    await ui.advance(11 * MINUTE);
    await ui.tap('team-away', 'action-yellow', 'jersey-7', 'open-players', 'team-away');
    await ui.advance(4 * MINUTE);
    await ui.reads({ 'player-row-7': /Sin bin 12′6:00 left/, 'players-on-field': '14' });
    await ui.advance(9 * MINUTE);
    await ui.reads({
      'player-row-7': /Sin bin 12′, back 22′$/,
      'player-7-minutes': '14',
      'players-on-field': '15',
    });
  },

  async 'players sort by each figure, and a tap opens one timeline'(ui) {
    await ui.startMatch();
    await ui.tap('action-try', 'jersey-11', 'missed', 'jersey-10', 'action-penalty', 'jersey-10');
    await ui.tap(
      'action-knockOn',
      'jersey-10',
      'action-red',
      'jersey-5',
      'action-dropGoal',
      'skip',
      'open-players',
    );
    await ui.reads({
      ...ledBy(11, 10),
      'player-11-points': '5',
      'player-10-kicks': '1/2',
      'player-row-10': /1 knock-on/,
      'unassigned-points': /3 points with no player/,
    });
    await ui.tap('sort-kicks');
    await ui.reads(ledBy(10));
    await ui.tap('choose-order', 'order-cards');
    await ui.reads(ledBy(5));
    await ui.tap('player-row-10');
    await ui.reads({ 'player-event': [/Missed kick/, /Penalty\+3/, /Knock-on/] });
  },
};
