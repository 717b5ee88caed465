// Fails if the release configuration, with every plugin applied, asks for more than the app needs.
const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');

const { packages } = require('../package-lock.json');
const { version } = require('../package.json');
const expo = require('./expo');

/** What Android 12 and older call access to photos. Newer versions use the system's picker and need none. */
const PHOTOS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
const ALLOWED = ['CAMERA', 'VIBRATE', ...PHOTOS];
const CALLS_HOME = /firebase|ml-?kit|sentry|analytics|expo-(notifications|updates|insights)$/i;

const config = JSON.parse(expo(['config', '--type', 'introspect', '--json'], 'pipe'));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const shipped = Object.keys(packages).filter((path) => path && !packages[path].dev);

/** The first group of each match of `pattern`, in one file of every package that has it. */
function inLibraries(file, pattern) {
  return shipped
    .map((path) => `${path}/${file}`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1]));
}

function checkAndroid() {
  const short = (name) => name.replace('android.permission.', '');
  const own = manifest['uses-permission'].map(({ $ }) => ({ ...$, name: short($['android:name']) }));
  const removed = own.filter((entry) => entry['tools:node'] === 'remove').map(({ name }) => name);
  // Gradle merges each library's manifest into the app's.
  const merged = inLibraries(
    'android/src/main/AndroidManifest.xml',
    /<uses-permission[^>]*?android:name="(.+?)"/g,
  );
  const asked = new Set([...own.map(({ name }) => name), ...merged.map(short)]);
  assert.deepEqual([...asked].filter((name) => !removed.includes(name)).sort(), [...ALLOWED].sort());
  for (const entry of own.filter(({ name }) => PHOTOS.includes(name)))
    assert(Number(entry['android:maxSdkVersion']) <= 32, `${entry.name} is asked for on Android 13`);

  assert.equal(manifest.application[0].$['android:allowBackup'], 'false', 'Cloud backup is on');
  const room = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert(Number(room?.value) >= 400, 'AsyncStorage has no room for the largest backup');
}

function checkIos() {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(texts.map(([key]) => key).sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [key, text] of texts) assert.match(text, /team sheet/, `${key} does not say what it is for`);
  assert.deepEqual(ios.entitlements, {});

  const privacy = config.ios.privacyManifests;
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  const declared = privacy.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);
  for (const api of inLibraries('ios/PrivacyInfo.xcprivacy', /(NSPrivacyAccessedAPICategory\w+)/g))
    assert(declared.includes(api), `The privacy manifest lacks ${api}`);
}

checkAndroid();
checkIos();
const gradleLibraries = inLibraries('android/build.gradle', /^\s*(?:implementation|api)\b(.+)/gm);
assert.deepEqual(
  [...shipped, ...gradleLibraries].filter((name) => CALLS_HOME.test(name)),
  [],
);
assert.equal(config.version, version, 'app.json and package.json differ on the version');
console.log(
  'Release configuration: camera, photos and vibration only; no cloud backup; no reporting library',
);
