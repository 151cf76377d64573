import { readFileSync } from 'node:fs';

import { getAircraft } from '@thirty-west/core/aircraft';
import { computeFlightProfile } from '@thirty-west/core/flight';
import { computePathDistanceNm, parseCoordinateToken } from '@thirty-west/core/geo';
import { sumDurationMin } from '@thirty-west/core/profile';
import {
  computeRouteWinds,
  createWindRequest,
  decodeWindForecast,
  encodeWindGrid,
} from '@thirty-west/core/wind';
import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';

import { decodeMetars, decodeTafs } from '../../server/src/weather/airport/decodeReports.ts';
import { parseGfsIndex } from '../../server/src/weather/gfs/gfsIndex.ts';
import { decodeGrib } from '../../server/src/weather/grib/decodeGrib.ts';
import { resampleField } from '../../server/src/weather/grib/globalField.ts';
import { renderTile } from '../../server/src/weather/tiles/renderTile.ts';
import { decodeTileFields, fetchTileMessages } from '../../server/src/weather/tiles/tileFields.ts';
import { cropWindFrames, fetchWindFrame } from '../../server/src/weather/winds/windFrame.ts';
import { readPixel } from '../support/readPixel.ts';
import { openRecordedFile, readGribMessages } from './gribSamples.ts';
import { resolveSamplePath } from './samplePath.ts';

const ALL_LAYERS = 'gfs-2p5-all-layers';

const readSample = (fileName) => readFileSync(resolveSamplePath('weather', fileName), 'utf8');

describe('recorded GRIB2 files', () => {
  // The minimum, the maximum, and the values at 50N 0E, 40N 75W and 35S 150E, as ecCodes reads them.
  it.each([
    [ALL_LAYERS, 'UGRD:250 mb', [-28.3, 82.1, 14.3, 17.4, 20.6]],
    [ALL_LAYERS, 'VGRD:250 mb', [-49.9, 53.2, 0.8, 6.9, 22.3]],
    [ALL_LAYERS, 'TMP:250 mb', [202.1, 238.4, 226.3, 226.9, 222]],
    [ALL_LAYERS, 'PRATE:surface', [0, 0.00415, 1e-5, 0, 0]],
    [ALL_LAYERS, 'TCDC:entire atmosphere', [0, 100, 99, 90, 4]],
    ['gfs-1p00-wind-250-700', 'UGRD:250 mb', [-47.5931, 85.5069, -16.6931, 1.40686, 14.4069]],
    ['gfs-1p00-wind-250-700', 'VGRD:250 mb', [-56.0658, 69.0342, 1.93422, 67.6342, -14.4658]],
    ['gfs-1p00-wind-5-levels', 'UGRD:300 mb', [-43.9328, 73.8672, 33.0672, 2.96723, 4.06723]],
    ['gdas-0p25-vrate', 'VRATE:planetary boundary layer', [0, 115000, 24000, 0, 1000]],
  ])('decodes %s %s', async (fileName, fieldName, expected) => {
    const field = decodeGrib(await openRecordedFile(fileName).fetchMessage(fieldName));
    const sortedValues = field.values.toSorted();
    const pointValues = [
      [50, 0],
      [40, -75],
      [-35, 150],
    ].map(([lat, lon]) => resampleField(field, [lat], [lon])[0]);
    const actual = [sortedValues[0], sortedValues.at(-1), ...pointValues];
    expect(actual.map((value) => Number(value.toPrecision(6)))).toEqual(expected);
  });

  it('decodes a constant field', () => {
    const { values } = decodeGrib(readGribMessages('gfs-0p25-constant')[0]);
    expect([values.length, new Set(values)]).toEqual([1440 * 721, new Set([0])]);
  });

  it('rejects a field with missing values', () => {
    expect(() => decodeGrib(readGribMessages('gfs-0p25-missing-values')[0])).toThrow(
      'missing-value mode',
    );
  });
});

describe('recorded GFS indexes', () => {
  it('selects the instantaneous precipitation rate, not the average', () => {
    const ranges = parseGfsIndex(readSample('gfs.t00z.pgrb2.0p25.f021.idx'));
    expect(ranges.get('PRATE:surface')).toBe('bytes=431824219-432409242');
  });

  it.each(['f000', 'f021'])('%s lists every field that the server reads', async (hour) => {
    const ranges = parseGfsIndex(readSample(`gfs.t00z.pgrb2.0p25.${hour}.idx`));
    const file = openRecordedFile(ALL_LAYERS);
    const fetchMessage = (field) => {
      expect(ranges.has(field), field).toBe(true);
      return file.fetchMessage(field);
    };
    await Promise.all([
      fetchWindFrame({ ...file, fetchMessage }),
      fetchTileMessages({ ...file, fetchMessage }),
    ]);
    expect.assertions(20);
  });
});

describe('tiles of a recorded forecast', () => {
  // 50N 0E is pixel (0, 72) of this tile.
  const tile = { z: 10, x: 512, y: 347 };

  it('draws the 99% cloud at 50N 0E in the colour of overcast', async () => {
    const fields = await decodeTileFields(await fetchTileMessages(openRecordedFile(ALL_LAYERS)));
    const png = await renderTile(fields, { ...tile, layer: 'clouds' });
    expect(await readPixel(png, 0, 72)).toEqual([133, 146, 168, 227]);
  });
});

describe('flights through a recorded forecast', () => {
  const KJFK = { lat: 40.64, lon: -73.78, elevationFt: 13 };
  const EGLL = { lat: 51.47, lon: -0.46, elevationFt: 83 };
  const departAt = new Date('2011-10-11T00:00:00Z');
  const createRoute = (fixes) => [KJFK, ...fixes.split(' ').map(parseCoordinateToken), EGLL];

  async function computeDurationMin(waypoints) {
    const request = createWindRequest({
      points: [KJFK, EGLL],
      departAt,
      aircraft: getAircraft('B77W'),
      cruiseFt: 35_000,
    });
    const frame = await fetchWindFrame(openRecordedFile(ALL_LAYERS, departAt));
    const grid = cropWindFrames([frame, { ...frame, validAt: addHours(departAt, 12) }], request);
    const airports = { dep: waypoints[0], dest: waypoints.at(-1), alternate: null };
    const input = { aircraftId: 'B77W', cruiseFt: 35_000, airports, waypoints, winds: null };
    const winds = computeRouteWinds(
      input,
      departAt,
      decodeWindForecast(encodeWindGrid(grid).buffer),
    );
    expect(winds).not.toBeNull();
    return sumDurationMin(computeFlightProfile({ ...input, winds }).segments);
  }

  it('crosses the Atlantic at least an hour faster eastbound', async () => {
    expect(await computeDurationMin([KJFK, EGLL])).toBeLessThan(
      (await computeDurationMin([EGLL, KJFK])) - 60,
    );
  });

  it('is faster on a longer track that follows the jet stream', async () => {
    const shortRoute = createRoute('51/50 53/40 54/30 54/20');
    const longRoute = createRoute('47/50 49/40 50/30 51/20');
    expect(computePathDistanceNm(longRoute)).toBeGreaterThan(
      computePathDistanceNm(shortRoute) + 30,
    );
    expect(await computeDurationMin(longRoute)).toBeLessThan(await computeDurationMin(shortRoute));
  });
});

describe('recorded airport reports', () => {
  it('decodes each METAR', () => {
    const metars = decodeMetars(JSON.parse(readSample('awc-metar.json')));
    expect([...metars.keys()].sort()).toEqual(['KJFK', 'KLAX', 'KORD']);
    expect(metars.get('KLAX')).toEqual({
      raw: expect.stringMatching(/^METAR KLAX /),
      observedAt: '2026-07-29T13:53:00.000Z',
      flightCategory: 'MVFR',
      wind: { directionDeg: 90, speedKt: 5, gustKt: null },
      visibility: { statuteMiles: 9, isLowerBound: false },
      clouds: [
        { cover: 'FEW', baseFt: 1200 },
        { cover: 'OVC', baseFt: 1800 },
      ],
      temperatureC: 21.7,
      dewpointC: 17.2,
      pressureHpa: 1011.6,
    });
  });

  it('decodes the TAF', () => {
    expect(decodeTafs(JSON.parse(readSample('awc-taf.json'))).get('KJFK')).toEqual({
      raw: expect.stringMatching(/^TAF KJFK /),
      issuedAt: '2026-07-29T14:37:00.000Z',
    });
  });
});
