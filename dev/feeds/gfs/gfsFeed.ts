import type { Clock } from '@thirty-west/core/time';
import { WIND_LAYER_PRESSURE_HPA } from '@thirty-west/core/weather';
import { WIND_LEVELS } from '@thirty-west/core/wind';
import { millisecondsInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { Hono } from 'hono';

import type { StandInFeed } from '../standInFeed.ts';
import { countFieldPoints, createField, type FieldModel } from './createField.ts';
import { encodeGrib } from './encodeGrib.ts';
import { createWindModel } from './jetStream.ts';
import { createCloudModel, createRainModel } from './moisture.ts';

interface FieldDefinition {
  name: string;
  stepDeg: number;
  decimalScale: number;
  createModel(epochHour: number): FieldModel;
}

interface IndexEntry extends FieldDefinition {
  offset: number;
  messageBytes: number;
}

const PATH_PATTERN = /\/gfs\.(\d{8})\/(\d\d)\/atmos\/gfs\.t\2z\.pgrb2\.0p25\.f(\d{3})(\.idx)?$/;
const PUBLICATION_DELAY_HOURS = 4;

/** Grids are coarser than the real 0.25° so that start-up is quick; finer where a tile shows them. */
const FIELDS: FieldDefinition[] = [
  ...WIND_LEVELS.flatMap(({ pressureHpa }) =>
    (['east', 'north'] as const).map((component) => ({
      name: `${component === 'east' ? 'UGRD' : 'VGRD'}:${pressureHpa} mb`,
      stepDeg: pressureHpa === WIND_LAYER_PRESSURE_HPA ? 1.5 : 3,
      decimalScale: 1,
      createModel: (epochHour: number) => createWindModel(component, pressureHpa, epochHour),
    })),
  ),
  { name: 'PRATE:surface', stepDeg: 0.5, decimalScale: 6, createModel: createRainModel },
  { name: 'TCDC:entire atmosphere', stepDeg: 0.5, decimalScale: 0, createModel: createCloudModel },
];

/** Messages are padded to a fixed length, so the index needs none of them to be computed. */
function layOutFile(fields: FieldDefinition[]): IndexEntry[] {
  let nextOffset = 0;
  return fields.map((field) => {
    const entry = {
      ...field,
      offset: nextOffset,
      messageBytes: 2 * countFieldPoints(field.stepDeg),
    };
    nextOffset += entry.messageBytes;
    return entry;
  });
}

function formatIndex(entries: IndexEntry[], run: string, forecastHour: number): string {
  const time = forecastHour === 0 ? 'anl' : `${forecastHour} hour fcst`;
  return entries
    .map(({ name, offset }, index) => `${index + 1}:${offset}:d=${run}:${name}:${time}:\n`)
    .join('');
}

/** Imitates NOAA's GFS bucket. `stepDeg` puts every field on one grid, such as the real 0.25°. */
export function createGfsFeed(clock: Clock, stepDeg?: number): StandInFeed {
  const entries = layOutFile(
    FIELDS.map((field) => ({ ...field, stepDeg: stepDeg ?? field.stepDeg })),
  );

  const router = new Hono().get('/*', (context) => {
    const [isMatch, day, hour, forecastHour, isIndex] = PATH_PATTERN.exec(context.req.path) ?? [];
    const runEpochHour = parseISO(`${day}T${hour}Z`).getTime() / millisecondsInHour;
    const ageHours = clock.now().getTime() / millisecondsInHour - runEpochHour;
    if (!isMatch || ageHours < PUBLICATION_DELAY_HOURS) return context.notFound();
    if (isIndex) return context.text(formatIndex(entries, `${day}${hour}`, Number(forecastHour)));

    const range = context.req.header('Range');
    const entry = entries.find(({ offset }) => range?.startsWith(`bytes=${offset}-`));
    if (!entry) return context.text('Range must start at an offset in the index', 416);
    const model = entry.createModel(runEpochHour + Number(forecastHour));
    return context.body(encodeGrib(createField(model, entry.stepDeg), entry), 206, {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${entry.offset}-${entry.offset + entry.messageBytes - 1}/*`,
    });
  });
  return { name: 'gfs', router, createSettings: (url) => ({ GFS_URL: url }) };
}
