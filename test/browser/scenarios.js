import { expect } from './app';

/** The same driver that test/screens/scenarios.js gives a scenario under Jest. */
export function scenarioUi(app, page) {
  return {
    ...app,
    async reads(expected) {
      for (const [testID, value] of Object.entries(expected))
        await expect(page.getByTestId(testID)).toHaveText([value].flat());
    },
    shows: (text) => expect(page.getByText(text).first()).toBeVisible(),
    hasColor: (testID, hex) =>
      expect(app.id(testID)).toHaveCSS('color', `rgb(${[...Buffer.from(hex.slice(1), 'hex')].join(', ')})`),
    isDisabled: (testID) => expect(app.id(testID)).toBeDisabled(),
  };
}
