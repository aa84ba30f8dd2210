// Exports the Android and iOS bundles, and fails if either holds a module from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './expo.mjs';
import { exportBundle } from './exportBundle.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend/dist');
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\/|\.test\.jsx?$/;
const PLATFORMS = ['android', 'ios'];

// The Hermes compiler has no Linux build for Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await exportBundle('frontend', [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  ...bytecodeArgs,
]);

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'));
  if (!sources.includes('/frontend/src/App.jsx'))
    throw new Error(`Source map ${sourceMapName} does not list /frontend/src/App.jsx`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or test/.`);
}
