import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';

import type { VariantName } from '../app.config';

/** Runs the Expo CLI for one app variant, and throws when it fails. */
export function runExpo(
  variantName: VariantName,
  cliArguments: string[],
  { env = process.env, ...options }: ExecFileSyncOptions = {},
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    stdio: 'inherit',
    ...options,
    env: { ...env, APP_VARIANT: variantName },
  });
}
