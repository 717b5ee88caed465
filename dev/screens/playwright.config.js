const base = require('../../playwright.config');

const SIZES = {
  small: [360, 640],
  phone: [390, 844],
  tablet: [1024, 768],
  'small-large-text': [360, 640, { textScale: 1.3, insets: { top: 24 } }],
  'phone-large-text': [390, 844, { textScale: 1.3, insets: { top: 47, bottom: 34 } }],
};

module.exports = {
  ...base,
  testDir: '.',
  testMatch: '*.shots.js',
  outputDir: '../../test-results/screens',
  reporter: 'dot',
  workers: '100%',
  timeout: 240_000,
  webServer: { ...base.webServer, cwd: '../..' },
  projects: Object.entries(SIZES).flatMap(([size, [width, height, metadata]]) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${size}-${colorScheme}`,
      metadata,
      use: {
        viewport: { width, height },
        colorScheme,
        deviceScaleFactor: 2,
        serviceWorkers: 'block',
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ),
};
