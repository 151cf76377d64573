import { createSocket } from 'node:dgram';

import { normalizeCourse } from '@thirty-west/core/geo';
import type { AircraftState, NetworkAddress } from '@thirty-west/core/simulator';
import { KT_PER_METRE_PER_SECOND, METRES_PER_FT } from '@thirty-west/core/units';

import type { Simulator, SimulatorListener } from './simulator.ts';

/** Asks for one position packet a second. */
const RPOS_REQUEST = 'RPOS\u00001\u0000';
const RPOS_BYTE_LENGTH = 69;
const RPOS_OFFSETS = {
  lon: 5,
  lat: 13,
  altitudeM: 21,
  trueHeadingDeg: 37,
  eastMps: 45,
  southMps: 53,
};

const DEFAULT_SILENCE_TIMEOUT_MS = 5000;

interface XPlaneOptions {
  address: NetworkAddress;
  /** UDP has no connection, so silence for this long means that X-Plane is not running. */
  silenceTimeoutMs?: number;
}

function parseRposPacket(packet: Buffer): AircraftState | null {
  // The fifth byte differs between versions of X-Plane.
  if (packet.length < RPOS_BYTE_LENGTH || packet.toString('latin1', 0, 4) !== 'RPOS') return null;
  const speedMps = Math.hypot(
    packet.readFloatLE(RPOS_OFFSETS.eastMps),
    packet.readFloatLE(RPOS_OFFSETS.southMps),
  );
  return {
    lat: packet.readDoubleLE(RPOS_OFFSETS.lat),
    lon: packet.readDoubleLE(RPOS_OFFSETS.lon),
    altFt: packet.readDoubleLE(RPOS_OFFSETS.altitudeM) / METRES_PER_FT,
    hdgDeg: normalizeCourse(packet.readFloatLE(RPOS_OFFSETS.trueHeadingDeg)),
    gsKt: speedMps * KT_PER_METRE_PER_SECOND,
  };
}

function watchXPlane(
  { address, silenceTimeoutMs = DEFAULT_SILENCE_TIMEOUT_MS }: XPlaneOptions,
  listener: SimulatorListener,
): () => void {
  // X-Plane replies to the port that asked, so one socket sends and receives.
  const socket = createSocket('udp4');
  let isConnected = false;

  const requestPositions = (): void => socket.send(RPOS_REQUEST, address.port, address.host);

  // A restarted X-Plane has forgotten the request.
  const silenceTimer = setInterval(() => {
    if (isConnected) listener.onDisconnect();
    isConnected = false;
    requestPositions();
  }, silenceTimeoutMs);

  socket.on('error', listener.onError);
  socket.on('message', (packet) => {
    const state = parseRposPacket(packet);
    if (!state) return;
    silenceTimer.refresh();
    if (!isConnected) listener.onConnect();
    isConnected = true;
    listener.onState(state);
  });
  requestPositions();

  return () => {
    clearInterval(silenceTimer);
    socket.close();
  };
}

export function createXPlane(options: XPlaneOptions): Simulator {
  return { name: 'X-Plane', watch: (listener) => watchXPlane(options, listener) };
}
