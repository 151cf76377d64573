import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { LauncherOptions } from './options.ts';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's development server for the browser build, on loopback. */
export function launchApp(options: LauncherOptions): ChildProcess {
  const port = String(options['app-port']);
  console.log(`App: http://localhost:${port}`);
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', port], {
    cwd: join(import.meta.dirname, '..'),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo downloads React Native DevTools, which a browser build does not use.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_BACKEND_URL: `http://127.0.0.1:${options['server-port']}`,
      EXPO_PUBLIC_BRIDGE_ADDRESS: `127.0.0.1:${options['bridge-port']}`,
      EXPO_PUBLIC_LIVE: options.live ? '1' : '0',
    },
  });
}
