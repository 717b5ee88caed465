// Draws the icons and splash images in assets/ and public/ from the mark and the tokens.
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import ts from 'typescript';

import browserTests from '../playwright.config.js';

/** Node 20 cannot import TypeScript. These files import nothing, so stripping their types is enough. */
async function constants(name) {
  const source = await readFile(`src/constants/${name}.ts`, 'utf8');
  const code = ts.transpile(source, { module: ts.ModuleKind.ESNext, target: ts.ScriptTarget.ESNext });
  return import(`data:text/javascript,${encodeURIComponent(code)}`);
}

const { MARK_PATH, MARK_SIDE: SIDE } = await constants('mark');
const { MARK, PALETTES } = await constants('tokens');

const GROUND = `<rect width="${SIDE}" height="${SIDE}" fill="${MARK.deep}"/><path d="M0 0H${SIDE}L0 ${SIDE}Z" fill="${MARK.light}"/>`;

function mark(scale, fill = MARK.glyph) {
  const inset = (SIDE * (1 - scale)) / 2;
  return `<path d="${MARK_PATH}" fill="${fill}" transform="translate(${inset} ${inset}) scale(${scale})"/>`;
}

/** Android shows the middle two thirds of an adaptive icon's layers. */
const ADAPTIVE = 2 / 3;

const IMAGES = {
  icon: { art: GROUND + mark(0.6), opaque: true },
  'adaptive-background': { art: GROUND, opaque: true },
  // Android tints a themed icon by its alpha alone, so this is the monochrome layer too.
  'adaptive-foreground': { art: mark(0.6 * ADAPTIVE) },
  // Android crops the splash image to a circle.
  'splash-light': { art: mark(0.7, PALETTES.light.brand) },
  'splash-dark': { art: mark(0.7, PALETTES.dark.brand) },
  favicon: { art: GROUND + mark(0.68), pixels: 96, radius: '22%' },
  // An installed web app's icon may be cropped to the circle of its middle four fifths.
  'icon-192': { art: GROUND + mark(0.54), opaque: true, pixels: 192, folder: 'public' },
  'icon-512': { art: GROUND + mark(0.54), opaque: true, pixels: 512, folder: 'public' },
};

const browser = await chromium.launch(browserTests.use.launchOptions);
for (const [name, { art, opaque, pixels = 1024, radius = 0, folder = 'assets' }] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 ${SIDE} ${SIDE}" style="display:block;border-radius:${radius}">${art}</svg>`,
  );
  await page.screenshot({ path: `${folder}/${name}.png`, omitBackground: !opaque });
}
await browser.close();
