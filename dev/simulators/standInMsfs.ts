import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import { createSimConnectSession, type SimConnectSession } from './simConnectSession.ts';
import { LOOPBACK_HOST, type StandInSimulator } from './standInSimulator.ts';

export const SIMCONNECT_PROTOCOLS = { msfs2020: 5, msfs2024: 6 };

/** Splits the TCP stream into packets, each of which starts with its own size. */
function readPackets(socket: Socket, onPacket: (packet: Buffer) => void): void {
  let pending = Buffer.alloc(0);
  socket.on('data', (chunk) => {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= 4 && pending.length >= pending.readUInt32LE(0)) {
      const packetSize = pending.readUInt32LE(0);
      onPacket(pending.subarray(0, packetSize));
      pending = pending.subarray(packetSize);
    }
  });
}

/** Serves SimConnect over TCP, and resets a client of another `protocol`. Port 0 takes any free port. */
export async function startStandInMsfs(
  port: number = 0,
  protocol: number = SIMCONNECT_PROTOCOLS.msfs2020,
): Promise<StandInSimulator> {
  const sessions = new Map<Socket, SimConnectSession>();

  const server = createServer({ noDelay: true }, (socket) => {
    const session = createSimConnectSession(protocol, (packet) => socket.write(packet));
    sessions.set(socket, session);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sessions.delete(socket));
    readPackets(socket, (packet) => {
      if (packet.readUInt32LE(4) === protocol) session.handlePacket(packet);
      else socket.resetAndDestroy();
    });
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    address: { host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port },
    hasSubscriber: () => [...sessions.values()].some((session) => session.hasRequest()),
    sendState(state) {
      for (const session of sessions.values()) session.sendState(state);
    },
    async stop() {
      for (const [socket, session] of sessions) {
        session.sendQuit();
        socket.end();
      }
      await once(server.close(), 'close');
    },
  };
}
