// Exports the production bundles and checks what they contain.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './run-expo';

const MAX_BYTECODE_SIZE = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts)\/|\.test\.tsx?$/;

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `${directory} has no Hermes bytecode`);
  const bundlePath = path.join(directory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(sources.includes('/index.ts'), `${bundlePath}.map does not list the production entry`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);
  assert(size <= MAX_BYTECODE_SIZE, `size must be at most ${MAX_BYTECODE_SIZE}, received ${size}`);
}

runExpo('production', ['export', '--source-maps']);
checkBundle('ios');
checkBundle('android');
