import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { dependencies } from '../../package.json';

test('autolinking finds every native library', () => {
  const nativeLibraries = Object.keys(dependencies).filter((name) =>
    /^@?react-native-(?!paper)|^@sentry/.test(name),
  );

  const config = JSON.parse(
    execFileSync('npx', ['react-native', 'config'], { cwd: join(__dirname, '../..'), stdio: 'pipe' }),
  );

  const linkedLibraries = Object.values(config.dependencies).filter(
    ({ platforms }) => platforms[Platform.OS],
  );
  expect(linkedLibraries.map(({ name }) => name).sort()).toEqual(nativeLibraries.sort());
});
