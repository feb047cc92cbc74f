import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/dev/expoServer';

const OUTPUT_DIRECTORY = 'dist/phone';
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVICE_LIBRARIES = [
  'react-native-maps',
  'expo-notifications',
  'expo-secure-store',
  'expo-location',
  '@react-native-community/datetimepicker',
];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench|server)\/|node_modules\/leaflet\//;

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://port.example', ...EXPO_ENVIRONMENT },
  },
);

const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const platform of ['android', 'ios']) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sources = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.map((path) =>
    path.replace(process.cwd(), ''),
  );
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  assert.deepEqual(
    sources.filter((path) => FORBIDDEN_SOURCE_PATTERN.test(path)),
    [],
  );
  for (const library of DEVICE_LIBRARIES) {
    assert(
      sources.some((path) => path.includes(`node_modules/${library}/`)),
      `The ${platform} bundle lacks ${library}`,
    );
  }
  assert(byteCount < MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
