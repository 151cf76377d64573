/** `npm run bridge:stand-in -- [PORT]` sends one line a second, and stops and resumes on command. */
import { createInterface } from 'node:readline';

import { DEFAULT_BRIDGE_PORT, formatAddress } from '@thirty-west/core/simulator';

import { playSampleFlight } from '../simulators/sampleFlight.ts';
import { startStandInBridge } from '../simulators/standInBridge.ts';

/** `npm run dev` listens on the default port. */
const STAND_IN_PORT = DEFAULT_BRIDGE_PORT + 1;
const USAGE = 'Type stop, start or quit.';

const bridge = await startStandInBridge(Number(process.argv[2] ?? STAND_IN_PORT));
let isSending = true;
await playSampleFlight((state) => {
  if (isSending) bridge.sendState(state);
});
console.log(`Sending a sample flight on ${formatAddress(bridge.address)}. ${USAGE}`);

for await (const line of createInterface({ input: process.stdin })) {
  const command = line.trim().toLowerCase();
  if (command === 'quit') process.exit();
  if (command === 'start' || command === 'stop') isSending = command === 'start';
  console.log(`${isSending ? 'Sending' : 'Stopped'}. ${USAGE}`);
}
