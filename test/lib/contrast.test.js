import { KITS, PALETTES, SIGNALS } from '@/constants/tokens';

import config from '../../app.json';

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** Each text that falls under 4.5:1 on one of the grounds. */
function faint(colors, texts, grounds) {
  return texts.flatMap((text) =>
    grounds.flatMap((ground) => {
      const pair = [text, ground].map((name) => luminance(colors[name]) + 0.05);
      const ratio = Math.max(...pair) / Math.min(...pair);
      return ratio >= 4.5 ? [] : `${text} on ${ground}: ${ratio.toFixed(2)}`;
    }),
  );
}

const GROUNDS = ['page', 'card', 'tile'];
const TONES = ['ink', 'slate', 'soft', 'brand', 'live', 'warn'];

test('the measure catches a grey just under the line', () => {
  expect(faint({ grey: '#777777', white: '#FFFFFF' }, ['grey'], ['white'])).toEqual(['grey on white: 4.48']);
});

describe.each(Object.entries(PALETTES))('in the %s theme', (scheme, palette) => {
  test('every tone is readable on every ground', () => {
    expect([
      ...faint(palette, TONES, GROUNDS),
      ...faint(palette, ['inverse'], TONES),
      ...faint(palette, ['brandOnInk'], ['ink']),
    ]).toEqual([]);
  });

  test.each(Object.keys(KITS))('the %s kit is readable', (kit) => {
    const colors = { ...palette, ...KITS[kit][scheme] };
    expect([...faint(colors, ['onFill'], ['fill']), ...faint(colors, ['accent'], GROUNDS)]).toEqual([]);
  });
});

test('every chip is readable', () => {
  expect([
    ...faint(SIGNALS, ['ink'], ['yellow', 'assessment', 'blood', 'back']),
    ...faint(SIGNALS, ['onRed'], ['red']),
  ]).toEqual([]);
});

test('the splash is the colour of the page that follows it', () => {
  const [, splash] = config.expo.plugins.find(([name]) => name === 'expo-splash-screen');
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual([
    PALETTES.light.page,
    PALETTES.dark.page,
  ]);
});
