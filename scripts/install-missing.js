// Lets `npm start` and `npm test` work on a fresh clone. With nothing missing, it needs no network.
const { spawnSync } = require('node:child_process');

const npm = (args, stdio) => spawnSync(`npm ${args} --include=dev`, { shell: true, stdio }).status ?? 1;

if (npm('ls', 'ignore') !== 0) {
  console.log('Installing packages…');
  process.exitCode = npm(
    'install --no-save --prefer-offline --no-audit --no-fund --loglevel=error',
    'inherit',
  );
}
