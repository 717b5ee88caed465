import { MINUTE } from '@/lib/time';

const KICK_OFF = /Kick-off/;

export const log = {
  async 'deleting a try asks first, takes its points off, and can be restored'(ui) {
    await ui.startMatch();
    await ui.tap('action-try', 'jersey-11', 'action-penalty', 'jersey-10');
    await ui.reads({ 'score-home': '8' });
    await ui.tap('open-log');
    for (const answer of [['cancel'], ['confirm', 'restore']]) {
      await ui.tapNth('delete-event', 0);
      await ui.tap(...answer);
      await ui.reads({ 'log-row': [KICK_OFF, /Try.*5–0/, /Penalty.*8–0/] });
    }
    await ui.tapNth('delete-event', 0);
    await ui.tap('confirm', 'back');
    await ui.reads({ 'score-home': '3', 'jersey-11-points': [] });
  },

  async '"#?" gives a past try to a player'(ui) {
    await ui.startMatch();
    await ui.tap('action-try', 'skip', 'open-log', 'assign-player', 'pick-14');
    await ui.reads({ 'log-row': [KICK_OFF, /Try.*No\. 14/], 'assign-player': [] });
    await ui.tap('back');
    await ui.reads({ 'jersey-14-points': '5' });
  },

  async 'a try entered just before a kill stands, with "#?", and the clock has run on'(ui) {
    await ui.startMatch();
    await ui.advance(10 * MINUTE);
    await ui.tap('action-try');
    await ui.relaunch(5 * MINUTE);
    await ui.tap('match-row');
    await ui.reads({ 'score-home': '5', clock: '15:00' });
    await ui.tap('open-log');
    await ui.reads({ 'log-row': [KICK_OFF, /Try#\?.*1H 10:00/] });
  },

  async 'a converted try moves to the other team with its times, and Restore moves it back'(ui) {
    await ui.startMatch();
    for (const action of ['try', 'conversion', 'penalty', 'knockOn', 'dropGoal']) {
      await ui.advance(MINUTE);
      await ui.tap(`action-${action}`, 'jersey-10');
    }
    await ui.tap('open-log');
    await ui.tapNth('edit-event', 0);
    await ui.tap('event-team-away', 'confirm');
    await ui.reads({
      'log-row': [
        KICK_OFF,
        /Try.*Old Millians.*1H 01:00.*0–5/,
        /Conversion.*Old Millians.*1H 02:00.*0–7/,
        /Penalty.*Harbour RFC.*1H 03:00.*3–7/,
        /Knock-on.*Harbour RFC.*1H 04:00/,
        /Drop goal.*Harbour RFC.*1H 05:00.*6–7/,
      ],
    });
    await ui.tap('restore', 'back');
    await ui.reads({ 'score-home': '13', 'score-away': '0' });
  },

  async 'a converted try is deleted with its conversion, or alone'(ui) {
    await ui.startMatch();
    await ui.tap('action-try', 'jersey-11', 'action-conversion', 'jersey-10', 'open-log');
    await ui.tapNth('delete-event', 0);
    await ui.tap('delete-with-kick');
    await ui.reads({ 'log-row': [KICK_OFF] });
    await ui.tap('restore');
    await ui.tapNth('delete-event', 0);
    await ui.tap('confirm');
    await ui.reads({ 'log-row': [KICK_OFF, /Conversion.*2–0/] });
  },

  async 'a missed card is added at its time, and its timer has run since'(ui) {
    await ui.startMatch();
    await ui.advance(12 * MINUTE);
    await ui.tap('action-try', 'jersey-11', 'open-log', 'add-event', 'event-team-away');
    await ui.tap('event-type', 'event-type-yellow', 'event-player', 'pick-6');
    await ui.fill('event-time-minutes', '13');
    await ui.shows('The clock has not shown that time. It is at 12:00.');
    await ui.isDisabled('confirm');
    await ui.fill('event-time-minutes', '8');
    await ui.tap('confirm');
    await ui.reads({
      'log-row': [KICK_OFF, /Yellow card.*No\. 6.*6:00 left.*Old Millians.*1H 08:00/, /Try/],
    });
  },

  async 'an event becomes a substitution only with two numbers that differ'(ui) {
    await ui.startMatch();
    await ui.tap('action-penalty', 'jersey-2', 'open-log', 'edit-event');
    await ui.tap('event-type', 'event-type-sub-injury', 'confirm');
    await ui.shows('Choose who went off and who came on');
    await ui.tap('event-on', 'pick-2', 'confirm');
    await ui.shows('The numbers off and on must differ');
    await ui.tap('event-on', 'pick-16', 'confirm');
    await ui.reads({ 'log-row': [KICK_OFF, /Injury sub.*No\. 16.*No\. 2/] });
    await ui.tap('back');
    await ui.reads({ 'score-home': '0' });
  },

  async 'a time that both halves had stays in its half while it is typed'(ui) {
    await ui.startMatch();
    await ui.advance(43 * MINUTE);
    await ui.tap('end-period');
    await ui.advance(MINUTE);
    await ui.tap('clock-toggle');
    await ui.advance(5 * MINUTE);
    await ui.tap('action-penalty', 'jersey-10', 'open-log', 'edit-event');
    for (const typed of ['4', '41']) await ui.fill('event-time-minutes', typed);
    await ui.tap('confirm');
    await ui.reads({ 'log-row': [KICK_OFF, /Half time · 0–0/, /Second half/, /Penalty.*2H 41:00/] });
    await ui.tap('edit-event', 'event-period-h1', 'confirm');
    await ui.reads({ 'log-row': [KICK_OFF, /Penalty.*40\+2′1H 41:00/, /Half time · 3–0/, /Second half/] });
  },
};
