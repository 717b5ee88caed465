const base = require('../../playwright.config');

const SIZES = { small: [360, 640], phone: [390, 844], tablet: [1024, 768] };

module.exports = {
  ...base,
  testDir: '.',
  testMatch: '*.shots.js',
  outputDir: '../../test-results/screens',
  reporter: 'dot',
  workers: 4,
  webServer: { ...base.webServer, cwd: '../..' },
  projects: Object.entries(SIZES).flatMap(([size, [width, height]]) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${size}-${colorScheme}`,
      use: {
        viewport: { width, height },
        colorScheme,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ),
};
