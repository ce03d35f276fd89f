import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import type { VariantName } from '../../app.config';
import { runExpo } from '../run-expo';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src/theme',
];

/** Prebuilds in a temporary directory, which is deleted on exit, and returns its path. */
export function generateProjects(variantName: VariantName): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'tallyslip-native-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true }));

  for (const path of PREBUILD_INPUTS)
    cpSync(path, join(outputDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  runExpo(variantName, ['prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return outputDirectory;
}
