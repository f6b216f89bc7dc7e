import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command in the foreground, and ends this process if it fails. */
export function run(command, args, options) {
  const { status } = spawnSync(command, args, { cwd: root, stdio: 'inherit', ...options });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs Expo's command line in an app's folder, without its account checks or telemetry. */
export function runExpo(args, folder = 'app') {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  run(process.execPath, [cli, ...args], {
    cwd: join(root, folder),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
