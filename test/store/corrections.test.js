import { launchApp } from './app';

async function convertedTry() {
  const app = await launchApp();
  const id = await app.play(
    app.toggleClock,
    app.record({ type: 'try', team: 'home' }),
    app.record({ type: 'conversion', team: 'home' }),
  );
  return { app, id };
}

test('Redo brings back what Undo removed, in order', async () => {
  const { app, id } = await convertedTry();
  const { events } = app.loadedMatch(id);
  const thrice = (step) => [step(id)?.type, step(id)?.type, step(id)?.type];
  expect(thrice(app.undoLast)).toEqual(['conversion', 'try', undefined]);
  expect(thrice(app.redoLast)).toEqual(['try', 'conversion', undefined]);
  expect(app.loadedMatch(id).events).toEqual(events);
});

test('a new event leaves only itself to redo', async () => {
  const { app, id } = await convertedTry();
  app.undoLast(id);
  app.runCommand(id, app.record({ type: 'penalty', team: 'away' }));
  expect(app.redoLast(id)).toBeUndefined();
  app.undoLast(id);
  expect([app.redoLast(id)?.type, app.redoLast(id)]).toEqual(['penalty', undefined]);
});
