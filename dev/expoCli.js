import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Makes production bundles of the Expo project in `folder`. */
export function exportBundles(folder, args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };
  execFileSync(process.execPath, [expoCli, 'export', ...args], {
    cwd: folder,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
