import { resetPhone } from '../fakes/phone';
import { disk, wipeDisk } from '../fakes/storage';
import { KICK_OFF, setupOf } from '../fixtures/match';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/phone').fileSystem);
jest.mock('@/device/files', () => jest.requireActual('../fakes/files'));

beforeEach(() => {
  jest.useFakeTimers({ now: KICK_OFF });
  wipeDisk();
  resetPhone();
});

const { setImmediate } = jest.requireActual('node:timers');

/** Lets every promise that can settle do so. The clock stands still. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
export const pass = (ms) => jest.setSystemTime(Date.now() + ms);

/** Kills the app, if it is running, and launches it on fresh modules: only storage carries over. */
export async function launchApp(matchId) {
  jest.useFakeTimers({ now: Date.now() });
  jest.resetModules();
  const app = Object.assign(
    {},
    ...[
      'store/launch',
      'store/matches',
      'store/corrections',
      'store/settings',
      'store/notices',
      'store/write-queue',
      'store/rule-sets',
      'store/backup',
      'store/backup-task',
      'store/restore',
      'device/share',
      'lib/match/event-commands',
      'lib/match/period-commands',
      'lib/match/clock-commands',
      'lib/match/timer-commands',
      'lib/match/sheets',
    ].map((path) => jest.requireActual(`@/${path}`)),
  );
  await app.launch(matchId);
  await settle();
  return {
    ...app,
    state: app.useMatches.getState,
    /** Adds a match, runs the commands on it and waits for the save. */
    async play(...commands) {
      const id = app.addMatch(setupOf({ awayName: 'Old "Millians"', etEnabled: true }), {
        home: [],
        away: [],
      });
      for (const command of commands) app.runCommand(id, command);
      await settle();
      return id;
    },
  };
}

export function failWhen(matches) {
  disk.before = (operation, key) => {
    if (matches(operation, key)) throw new Error(`Cannot ${operation} ${key}`);
  };
}

/** The list, kept up to date, of every storage call from here on. */
export function watchDisk() {
  const calls = [];
  disk.before = (operation, key) => void calls.push(`${operation} ${key}`);
  return calls;
}
