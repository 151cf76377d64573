import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';

import { RADIANS_PER_DEGREE } from '@thirty-west/core/geo';
import type { AircraftState } from '@thirty-west/core/simulator';
import { KT_PER_METRE_PER_SECOND, METRES_PER_FT } from '@thirty-west/core/units';

import { LOOPBACK_HOST, type StandInSimulator } from './standInSimulator.ts';

/** The label, then a rate above zero in ASCII digits, each ended by a zero byte. */
const RPOS_REQUEST_PATTERN = /^RPOS\0[1-9]\d*\0$/;

function encodeRposPacket({ lat, lon, altFt, hdgDeg, gsKt }: AircraftState): Buffer {
  const speedMps = gsKt / KT_PER_METRE_PER_SECOND;
  const eastMps = speedMps * Math.sin(hdgDeg * RADIANS_PER_DEGREE);
  const southMps = -speedMps * Math.cos(hdgDeg * RADIANS_PER_DEGREE);
  // Distinct values, so that reading a wrong offset fails a test.
  const [heightM, pitchDeg, rollDeg, upMps] = [120, 2.5, -1.5, 7];
  const angularRates = [0.01, 0.02, 0.03];

  const doubles = Float64Array.of(lon, lat, altFt * METRES_PER_FT);
  const floats = Float32Array.of(
    ...[heightM, pitchDeg, hdgDeg, rollDeg],
    ...[eastMps, upMps, southMps],
    ...angularRates,
  );
  return Buffer.concat([
    Buffer.from('RPOS4'),
    Buffer.from(doubles.buffer),
    Buffer.from(floats.buffer),
  ]);
}

/** Answers X-Plane's UDP `RPOS` request. Port 0 takes any free port. */
export async function startStandInXPlane(port: number = 0): Promise<StandInSimulator> {
  const socket = createSocket('udp4');
  let subscriber: RemoteInfo | null = null;
  socket.on('message', (packet, sender) => {
    if (RPOS_REQUEST_PATTERN.test(packet.toString('latin1'))) subscriber = sender;
  });
  await once(socket.bind(port, LOOPBACK_HOST), 'listening');

  return {
    address: { host: LOOPBACK_HOST, port: socket.address().port },
    hasSubscriber: () => subscriber !== null,
    sendState(state) {
      if (subscriber) socket.send(encodeRposPacket(state), subscriber.port, subscriber.address);
    },
    async stop() {
      await once(socket.close(), 'close');
    },
  };
}
