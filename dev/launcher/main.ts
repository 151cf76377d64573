/** `npm run dev`: runs the whole product on loopback until Ctrl+C, or until Expo exits. */
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { launchApp } from './launchApp.ts';
import { launchBridge } from './launchBridge.ts';
import { launchServer } from './launchServer.ts';
import { parseLauncherOptions } from './options.ts';

async function runLauncher(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const options = parseLauncherOptions(process.argv.slice(2));

  const app = launchApp(options);
  const appExit = once(app, 'exit');
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.once(event, () => app.kill());

  const services = await Promise.all([launchServer(options), launchBridge(options)]);
  await appExit;
  await Promise.all(services.map((service) => service?.stop()));
  process.exitCode = app.exitCode ?? 0;
}

runLauncher().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
