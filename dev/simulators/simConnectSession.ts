import { RADIANS_PER_DEGREE } from '@thirty-west/core/geo';
import type { AircraftState } from '@thirty-west/core/simulator';
import { KT_PER_METRE_PER_SECOND, METRES_PER_FT } from '@thirty-west/core/units';

const CLIENT_HEADER_BYTES = 16;
const SERVER_HEADER_BYTES = 12;
const TEXT_BYTES = 256;

const CLIENT_PACKET_TYPES = { open: 0x01, define: 0x0c, request: 0x0e };
const SERVER_PACKET_TYPES = { exception: 1, open: 2, quit: 3, data: 8 };
const EXCEPTION_CODES = { error: 1, nameUnrecognized: 7 };
const FLOAT64_DATA_TYPE = 4;
const USER_OBJECT_ID = 0;
const EACH_SECOND_PERIOD = 4;

const ANGLE_FACTORS = { degrees: 1, radians: RADIANS_PER_DEGREE };

const VARIABLES: Record<string, { field: keyof AircraftState; factors: Record<string, number> }> = {
  'PLANE LATITUDE': { field: 'lat', factors: ANGLE_FACTORS },
  'PLANE LONGITUDE': { field: 'lon', factors: ANGLE_FACTORS },
  'PLANE ALTITUDE': { field: 'altFt', factors: { feet: 1, meters: METRES_PER_FT } },
  'PLANE HEADING DEGREES TRUE': { field: 'hdgDeg', factors: ANGLE_FACTORS },
  'GROUND VELOCITY': {
    field: 'gsKt',
    factors: { knots: 1, 'meters per second': 1 / KT_PER_METRE_PER_SECOND },
  },
};

export interface SimConnectSession {
  handlePacket(packet: Buffer): void;
  hasRequest(): boolean;
  sendState(state: AircraftState): void;
  sendQuit(): void;
}

function encodeIntegers(...values: number[]): Buffer {
  return Buffer.from(Uint32Array.from(values).buffer);
}

function readText(body: Buffer, offset: number): string {
  return body.toString('latin1', offset, body.indexOf(0, offset));
}

/** The server side of one SimConnect connection. It answers by the names and units that it was sent. */
export function createSimConnectSession(
  protocol: number,
  write: (packet: Buffer) => void,
): SimConnectSession {
  const definitions: { definitionId: number; field: keyof AircraftState; factor: number }[] = [];
  let request: { requestId: number; definitionId: number } | null = null;

  function sendPacket(type: number, ...parts: Buffer[]): void {
    const body = Buffer.concat(parts);
    write(Buffer.concat([encodeIntegers(SERVER_HEADER_BYTES + body.length, protocol, type), body]));
  }

  function sendException(code: number, sequenceNumber: number): void {
    sendPacket(SERVER_PACKET_TYPES.exception, encodeIntegers(code, sequenceNumber, 0));
  }

  function addDefinition(body: Buffer, sequenceNumber: number): void {
    const variable = VARIABLES[readText(body, 4)];
    const factor = variable?.factors[readText(body, 4 + TEXT_BYTES)];
    const dataType = body.readUInt32LE(4 + 2 * TEXT_BYTES);
    if (!variable || !factor || dataType !== FLOAT64_DATA_TYPE) {
      return sendException(EXCEPTION_CODES.nameUnrecognized, sequenceNumber);
    }
    definitions.push({ definitionId: body.readUInt32LE(0), field: variable.field, factor });
  }

  function setRequest(body: Buffer, sequenceNumber: number): void {
    const [objectId, period] = [body.readUInt32LE(8), body.readUInt32LE(12)];
    if (objectId !== USER_OBJECT_ID || period !== EACH_SECOND_PERIOD) {
      return sendException(EXCEPTION_CODES.error, sequenceNumber);
    }
    request = { requestId: body.readUInt32LE(0), definitionId: body.readUInt32LE(4) };
  }

  return {
    handlePacket(packet) {
      const sequenceNumber = packet.readUInt32LE(12);
      const body = packet.subarray(CLIENT_HEADER_BYTES);
      switch (packet.readUInt16LE(8)) {
        case CLIENT_PACKET_TYPES.open:
          // The simulator's name and ten version numbers, which the bridge does not read.
          return sendPacket(SERVER_PACKET_TYPES.open, Buffer.alloc(TEXT_BYTES + 10 * 4));
        case CLIENT_PACKET_TYPES.define:
          return addDefinition(body, sequenceNumber);
        case CLIENT_PACKET_TYPES.request:
          return setRequest(body, sequenceNumber);
        default:
          return sendException(EXCEPTION_CODES.error, sequenceNumber);
      }
    },
    hasRequest: () => request !== null,
    sendState(state) {
      if (!request) return;
      const { requestId, definitionId } = request;
      const values = definitions
        .filter((definition) => definition.definitionId === definitionId)
        .map(({ field, factor }) => state[field] * factor);
      const [flags, entryNumber, entryCount] = [0, 1, 1];
      sendPacket(
        SERVER_PACKET_TYPES.data,
        encodeIntegers(requestId, USER_OBJECT_ID, definitionId, flags),
        encodeIntegers(entryNumber, entryCount, values.length),
        Buffer.from(Float64Array.from(values).buffer),
      );
    },
    sendQuit: () => sendPacket(SERVER_PACKET_TYPES.quit),
  };
}
