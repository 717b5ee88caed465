import { expect, MINUTE, test } from './app';
import { scaleText } from './large-text';

const LARGE_TEXT_SCALE = 1.3;
const PROMPT_CASES = [
  ['union15', 'try'],
  ['union15', 'conversion'],
  ['union15', 'penalty'],
  ['union15', 'dropGoal'],
  ['union15', 'yellow'],
  ['union15', 'red'],
  ['union15', 'hia'],
  ['union15', 'penConceded'],
  ['league', 'dropGoal'],
];

test.use({ viewport: { width: 360, height: 640 } });

for (const [format, eventType] of PROMPT_CASES) {
  test(`the ${format} ${eventType} question is not truncated with large text`, async ({ app, page }) => {
    await app.startMatch({ choose: [`format-${format}`] });
    // Two digits of added time widen the minute label that shares the row.
    await app.advance(52 * MINUTE);
    await app.tap(`action-${eventType}`);
    const question = app.id('prompt').getByText('?');
    await question.waitFor();
    await page.evaluate(scaleText, LARGE_TEXT_SCALE);

    const overflowWidth = await question.evaluate((element) => element.scrollWidth - element.clientWidth);

    expect(overflowWidth).toBe(0);
  });
}
