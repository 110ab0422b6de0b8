// Fails if a release bundle from `npm run bundle` contains development code or a test login.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_LOGINS, TEST_PASSWORD } from '../../server/dev/test-logins.ts';

const BUNDLE_PATHS = ['build/android/index.android.bundle', 'build/ios/main.jsbundle'];
const DEVELOPMENT_SOURCE = /^(dev|e2e|server)\/|\.test\.tsx?$|node_modules\/(react-dom|react-native-web)\//;
const TEST_CREDENTIALS = [TEST_PASSWORD, ...Object.values(TEST_LOGINS).flatMap(({ email, phone }) => [email, phone])];

for (const bundlePath of BUNDLE_PATHS) {
  const bundle = readFileSync(bundlePath, 'utf8');
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sourceMap.sources.map((source) => path.relative('.', source));

  assert(sourcePaths.includes('src/App.tsx'), `${bundlePath}.map does not list src/App.tsx`);
  assert.deepEqual(
    sourcePaths.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert.deepEqual(
    TEST_CREDENTIALS.filter((credential) => bundle.includes(credential)),
    [],
  );
  console.log(
    `${bundlePath}: ${sourcePaths.length} modules, ${Math.round(bundle.length / 1024)} KiB, no development code`,
  );
}
