import './on-phone';

import { phone, resetPhone, snapshot } from '../fakes/phone';
import { KILL_POINTS, runFaults } from './fault-run';

test('a phone loses no saved event to kills inside a write, faults, or the loss of its database', async () => {
  const { faults } = await runFaults(
    {
      snapshot,
      restore: resetPhone,
      afterKill: ({ rows, files }, dice) => (dice.roll(3) === 0 ? { files } : { rows, files }),
      watch({ onStep, fail, delay }) {
        phone.onStep = onStep;
        phone.onCall = (call) => (call.startsWith('file') ? fail() : delay().then(fail));
      },
    },
    2,
  );
  expect(faults).toBeGreaterThan(KILL_POINTS / 100);
});
