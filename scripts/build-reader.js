// Packs the photo reader's worker, with Tesseract and its model inside, into one script. A page on file://
// cannot fetch its neighbours, so the worker must need nothing beside it.
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');

const ROOT = path.join(__dirname, '..');
const FOLDER = path.join(ROOT, 'build', 'reader');

/** An unchanged file is left alone, so that a running Metro does not reload. */
function write(name, text) {
  const file = path.join(FOLDER, name);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) writeFileSync(file, text);
}

/** Gives the folder that holds the script twice: as a file for the web, and as a module for the phone's page. */
module.exports = function buildReader() {
  const [bundle] = buildSync({
    absWorkingDir: ROOT,
    entryPoints: ['src/device/reader-engine/worker.ts'],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome91', 'safari16.4'],
    loader: { '.gz': 'dataurl' },
    // Tesseract asks for these under Node only.
    external: ['fs', 'path', 'crypto'],
  }).outputFiles;
  // One character past ASCII would make an engine hold all 8 MB at two bytes each.
  const text = bundle.text.replace(
    /[^\0-~]/g,
    (sign) => `\\u${sign.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  mkdirSync(FOLDER, { recursive: true });
  write('engine.worker', text);
  write('source.json', JSON.stringify(text));
  return FOLDER;
};
