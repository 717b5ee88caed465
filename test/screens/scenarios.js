import { screen } from '@testing-library/react-native';

import * as app from './app';

const ui = {
  ...app,
  /** Each test ID has this text. A list gives one text for each element, so `[]` means that there is none. */
  reads(expected) {
    for (const [testID, value] of Object.entries(expected)) {
      const texts = [value].flat();
      const found = screen.queryAllByTestId(testID);
      expect({ testID, count: found.length }).toEqual({ testID, count: texts.length });
      texts.forEach((text, index) => expect(found[index]).toHaveTextContent(text));
    }
  },
  shows: (text) => expect(screen.queryAllByText(text)).not.toEqual([]),
  hasColor: (testID, color) => expect(screen.getByTestId(testID)).toHaveStyle({ color }),
  isDisabled: (testID) => expect(screen.getByTestId(testID)).toBeDisabled(),
};

export function runScenarios(scenarios) {
  test.each(Object.entries(scenarios))('%s', (_, scenario) => scenario(ui));
}
