import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

import type { VariantName } from '../app.config';

/** Runs the Expo CLI for one app variant. When it fails, this process exits with its status. */
export function runExpo(
  variantName: VariantName,
  cliArguments: string[],
  { env = process.env, ...options }: SpawnSyncOptions = {},
): void {
  const cliPath = require.resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cliPath, ...cliArguments], {
    stdio: 'inherit',
    ...options,
    env: { ...env, APP_VARIANT: variantName },
  });
  if (status !== 0) process.exit(status ?? 1);
}
