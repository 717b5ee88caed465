const { execFileSync } = require('node:child_process');

/** Runs Expo's command line, offline and without telemetry. With `stdout` set to 'pipe', returns its output. */
module.exports = function expo(args, stdout = 'inherit') {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['inherit', stdout, 'inherit'],
    encoding: 'utf8',
  });
};
