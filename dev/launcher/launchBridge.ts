import type { Bridge } from '@thirty-west/bridge/createBridge';
import { formatAddress } from '@thirty-west/core/simulator';

import { startDevBridge } from '../simulators/startDevBridge.ts';
import type { LauncherOptions } from './options.ts';

/** Null if the bridge cannot start, in which case the rest of the product still runs. */
export async function launchBridge(options: LauncherOptions): Promise<Bridge | null> {
  const log = (message: string): void => console.log(`Bridge: ${message}`);
  try {
    const bridge = await startDevBridge({
      port: options['bridge-port'],
      isLive: options.live,
      log,
    });
    const source = options.live ? 'this computer’s simulator' : 'a sample flight from EGLL to LFPG';
    log(`ws://${formatAddress(bridge.address)}, with ${source}`);
    return bridge;
  } catch (error) {
    log(`not started (${String(error)}). Choose another port with --bridge-port.`);
    return null;
  }
}
