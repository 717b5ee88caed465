import { disk } from '../fakes/storage';
import { KILL_POINTS, runFaults } from './fault-run';

test('no saved event is lost to kills, or to calls that fail, lag and overtake each other', async () => {
  const { faults } = await runFaults(
    {
      snapshot: () => new Map(disk.data),
      restore: (data) => Object.assign(disk, { data: new Map(data), before: undefined }),
      afterKill: (data) => data,
      watch({ onStep, fail, delay }) {
        disk.before = async (operation) => {
          await delay();
          if (operation === 'set' || operation === 'remove') onStep();
          fail();
        };
      },
    },
    1,
  );
  expect(faults).toBeGreaterThan(KILL_POINTS / 100);
});
