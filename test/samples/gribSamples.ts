import { readFileSync } from 'node:fs';

import { readSection } from '../../server/src/weather/grib/sections.ts';
import { resolveSamplePath } from './samplePath.ts';

const PARAMETER_NAMES = {
  '0.0': 'TMP',
  '1.7': 'PRATE',
  '2.2': 'UGRD',
  '2.3': 'VGRD',
  '2.224': 'VRATE',
  '6.1': 'TCDC',
};
const LEVEL_NAMES = {
  1: 'surface',
  10: 'entire atmosphere',
  200: 'entire atmosphere',
  220: 'planetary boundary layer',
};
const PRESSURE_LEVEL_TYPE = 100;

/** The recorded files have no index, so each field's index name comes from its product section. */
function readFieldName(message: Buffer) {
  const product = readSection(message, 4, 28);
  const levelType = product[22];
  const level =
    levelType === PRESSURE_LEVEL_TYPE
      ? `${product.readUInt32BE(24) / 100} mb`
      : LEVEL_NAMES[levelType];
  return `${PARAMETER_NAMES[`${product[9]}.${product[10]}`]}:${level}`;
}

export function readGribMessages(fileName: string) {
  const messages: Buffer[] = [];
  let bytes = readFileSync(resolveSamplePath('weather', `${fileName}.grib2`));
  while (bytes.length > 0) {
    const length = Number(bytes.readBigUInt64BE(8));
    messages.push(bytes.subarray(0, length));
    bytes = bytes.subarray(length);
  }
  return messages;
}

/** Presents a recorded file as the GFS reader would. */
export function openRecordedFile(fileName: string, time = new Date(0)) {
  const messages = readGribMessages(fileName);
  return {
    issuedAt: time,
    validAt: time,
    fetchMessage: async (field: string) =>
      messages.find((message) => readFieldName(message) === field),
  };
}
