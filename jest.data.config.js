const { projects } = require('./jest.config');

/** Replays recorded matches, which are not in this repository: `DATA_DIR` names their folder. */
module.exports = { ...projects[0], displayName: 'data', testMatch: ['**/test/data/**/*.test.[jt]s'] };
