import { execFileSync } from 'node:child_process';

test('cacheVersion contains the project root', () => {
  const cacheVersion = execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    encoding: 'utf8',
  });

  expect(cacheVersion).toContain(process.cwd());
});
