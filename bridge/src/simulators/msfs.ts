import { setTimeout as delay } from 'node:timers/promises';

import { normalizeCourse } from '@thirty-west/core/geo';
import type { AircraftState, NetworkAddress } from '@thirty-west/core/simulator';
import {
  open,
  Protocol,
  SimConnectConstants,
  SimConnectDataType,
  SimConnectPeriod,
  type RawBuffer,
  type SimConnectConnection,
} from 'node-simconnect';

import type { Simulator, SimulatorListener } from './simulator.ts';

const CLIENT_NAME = 'Thirty West bridge';
/** MSFS 2020, then MSFS 2024. */
const PROTOCOLS = [Protocol.KittyHawk, Protocol.SunRise];
const DEFINITION_ID = 1;
const REQUEST_ID = 1;
const DEFAULT_RETRY_INTERVAL_MS = 5000;

/** In the order in which `readAircraftState` reads them. */
const VARIABLES = [
  { name: 'PLANE LATITUDE', unit: 'degrees' },
  { name: 'PLANE LONGITUDE', unit: 'degrees' },
  { name: 'PLANE ALTITUDE', unit: 'feet' },
  { name: 'PLANE HEADING DEGREES TRUE', unit: 'degrees' },
  { name: 'GROUND VELOCITY', unit: 'knots' },
];

interface MsfsOptions {
  /** Without it, node-simconnect looks for the simulator on this computer. */
  address?: NetworkAddress;
  retryIntervalMs?: number;
}

function readAircraftState(data: RawBuffer): AircraftState {
  return {
    lat: data.readFloat64(),
    lon: data.readFloat64(),
    altFt: data.readFloat64(),
    hdgDeg: normalizeCourse(data.readFloat64()),
    gsKt: data.readFloat64(),
  };
}

/** Null while the simulator is not running. */
async function openConnection(address?: NetworkAddress): Promise<SimConnectConnection | null> {
  for (const protocol of PROTOCOLS) {
    const result = await open(CLIENT_NAME, protocol, address).catch(() => null);
    if (result) return result.handle;
  }
  return null;
}

/** Resolves when `connection` closes, which also follows its `quit` and `error` events. */
async function streamStates(
  connection: SimConnectConnection,
  listener: SimulatorListener,
): Promise<void> {
  listener.onConnect();
  connection.on('simObjectData', ({ requestID, data }) => {
    if (requestID === REQUEST_ID) listener.onState(readAircraftState(data));
  });
  connection.on('exception', ({ exceptionName, sendId }) =>
    listener.onError(new Error(`SimConnect rejected packet ${sendId} with ${exceptionName}`)),
  );
  connection.on('error', listener.onError);

  for (const { name, unit } of VARIABLES) {
    connection.addToDataDefinition(DEFINITION_ID, name, unit, SimConnectDataType.FLOAT64);
  }
  connection.requestDataOnSimObject(
    REQUEST_ID,
    DEFINITION_ID,
    SimConnectConstants.OBJECT_ID_USER,
    SimConnectPeriod.SECOND,
  );

  await new Promise<void>((resolve) => connection.once('close', resolve));
  listener.onDisconnect();
}

function watchMsfs(
  { address, retryIntervalMs = DEFAULT_RETRY_INTERVAL_MS }: MsfsOptions,
  listener: SimulatorListener,
): () => void {
  let connection: SimConnectConnection | null = null;
  let isStopped = false;

  async function connectUntilStopped(): Promise<void> {
    while (!isStopped) {
      connection = await openConnection(address);
      if (isStopped) return connection?.close();
      if (connection) await streamStates(connection, listener);
      await delay(retryIntervalMs, undefined, { ref: false });
    }
  }
  connectUntilStopped().catch(listener.onError);

  return () => {
    isStopped = true;
    connection?.close();
  };
}

export function createMsfs(options: MsfsOptions): Simulator {
  return { name: 'Microsoft Flight Simulator', watch: (listener) => watchMsfs(options, listener) };
}
