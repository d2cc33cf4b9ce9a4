import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 10e6;
const FORBIDDEN_SOURCE = /^\/?(dev|test|bench|scripts|functions)\//;

const exportArgs = [
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
// Hermes publishes no compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
execFileSync('expo', hasHermesCompiler ? exportArgs : [...exportArgs, '--no-bytecode'], { stdio: 'inherit' });

const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const platform of ['android', 'ios']) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  const { size } = statSync(bundlePath);
  if (!sources.includes('/index.tsx')) throw new Error(`The source map of ${bundlePath} does not list /index.tsx`);
  if (forbiddenSources.length > 0) throw new Error(`${bundlePath} contains ${forbiddenSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES) throw new Error(`${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${size} bytes from ${sources.length} modules, all of them production code`);
}
