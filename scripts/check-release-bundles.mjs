// Builds both release bundles, and fails when one holds development code or is too large.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'out/bundles';
const MAX_BYTECODE_BYTES = 6_000_000;
const UNSHIPPED_PATH = /^(dev|test|e2e|bench|server)\/|^src\/.*\.test\./;
const HERMESC_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

const hermescPath = path.join(
  path.dirname(
    createRequire(import.meta.url).resolve('hermes-compiler/package.json'),
  ),
  'hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

function buildBundle(platform, bundlePath) {
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync('npx', ['react-native', 'bundle', ...options.split(' ')], {
    stdio: 'inherit',
  });
}

function listUnshippedSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative('.', source))
    .filter(source => UNSHIPPED_PATH.test(source));
}

function measureBytecodeBytes(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags that the Gradle plugin passes for a release build.
  execFileSync(
    hermescPath,
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  buildBundle(platform, bundlePath);

  const unshippedSources = listUnshippedSources(bundlePath);
  if (unshippedSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${unshippedSources.join(', ')}.`,
    );
  }
  const bytecodeBytes = measureBytecodeBytes(bundlePath);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  console.log(`${platform}: ${bytecodeBytes} bytes of Hermes bytecode`);
}
