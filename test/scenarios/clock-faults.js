import { MINUTE, SECOND } from '@/lib/time';

const HOUR = 60 * MINUTE;

async function tenMinutesInWithTimers(ui) {
  await ui.startMatch();
  await ui.advance(8 * MINUTE);
  await ui.tap('action-yellow', 'jersey-6');
  await ui.advance(2 * MINUTE);
}

const jumpOf = (jumpMs) => async (ui) => {
  await tenMinutesInWithTimers(ui);
  await ui.setDeviceClock(jumpMs);
  await ui.tap('action-try', 'jersey-11');
  await ui.reads({ clock: '10:00', overnight: [] });
  await ui.setDeviceClock(jumpMs);
  await ui.advance(SECOND);
  await ui.reads({ clock: '10:01' });
  await ui.shows('7:59');
  await ui.relaunch(MINUTE);
  await ui.tap('match-row');
  await ui.reads({ clock: '11:01', 'score-home': '5' });
};

export const clockFaults = {
  'a device clock set a day on leaves the match right': jumpOf(24 * HOUR),
  'a device clock set an hour back leaves the match right': jumpOf(-HOUR),

  async 'a match left running overnight offers to end at its last event'(ui) {
    await ui.startMatch();
    await ui.advance(40 * MINUTE);
    await ui.tap('end-period', 'clock-toggle');
    await ui.advance(38 * MINUTE);
    await ui.tap('action-penaltyTry');
    await ui.relaunch(14 * HOUR);
    await ui.shows('End at 78:00');
    await ui.tap('match-row', 'end-at-last-event');
    await ui.reads({ 'score-home': '7', outcome: '1H 0–0 · 2H 7–0' });
  },

  async 'scoring goes on around the offer'(ui) {
    await ui.startMatch();
    await ui.relaunch(7 * HOUR);
    await ui.tap('match-row');
    await ui.shows('Is this match over?');
    await ui.tap('action-try', 'jersey-11');
    await ui.reads({ 'score-home': '5', overnight: [] });
  },
};
