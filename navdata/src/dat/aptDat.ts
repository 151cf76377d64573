import type { Position } from '@thirty-west/core/geo';
import type { Frequency } from '@thirty-west/core/navdata';

import { iterateDatRows, readNumber, readPosition, readText, type DatRow } from './datFile.ts';

export interface AptAirport {
  ident: string;
  /** Every row below the airport's header. Field 0 is the row code. */
  rows: DatRow[];
}

interface AptRunwayEnd extends Position {
  ident: string;
  displacedThresholdM: number;
}

export interface AptRunway {
  widthM: number;
  surfaceCode: number;
  ends: [AptRunwayEnd, AptRunwayEnd];
}

const APT_VERSION = 1000;
const LAND_AIRPORT_CODE = '1';
const HEADER_CODES = [LAND_AIRPORT_CODE, '16', '17'];
const RUNWAY_CODE = '100';
const FREQUENCY_TYPE_BY_CODE: Partial<Record<string, string>> = {
  50: 'ATIS',
  51: 'UNICOM',
  52: 'Clearance',
  53: 'Ground',
  54: 'Tower',
  55: 'Approach',
  56: 'Departure',
};

/** The land airports of apt.dat, one at a time, since all rows together take gigabytes. */
export function* iterateAptAirports(text: string): Generator<AptAirport> {
  let airport: AptAirport | null = null;
  for (const row of iterateDatRows(text, APT_VERSION)) {
    if (HEADER_CODES.includes(readText(row, 0))) {
      if (airport) yield airport;
      airport = row[0] === LAND_AIRPORT_CODE ? { ident: readText(row, 4), rows: [] } : null;
    } else {
      airport?.rows.push(row);
    }
  }
  if (airport) yield airport;
}

export function parseAptRunways({ rows }: AptAirport): AptRunway[] {
  return rows
    .filter(([code]) => code === RUNWAY_CODE)
    .map((row) => ({
      widthM: readNumber(row, 1),
      surfaceCode: readNumber(row, 2),
      ends: [
        {
          ident: readText(row, 8),
          ...readPosition(row, 9),
          displacedThresholdM: readNumber(row, 11),
        },
        {
          ident: readText(row, 17),
          ...readPosition(row, 18),
          displacedThresholdM: readNumber(row, 20),
        },
      ],
    }));
}

/** apt.dat truncates 25 kHz channels to five digits: 12197 is 121.975 MHz. */
function restoreChannelMhz(truncatedValue: number): number {
  const missingKhz = truncatedValue % 5 === 2 ? 5 : 0;
  return (truncatedValue * 10 + missingKhz) / 1000;
}

export function parseAptFrequencies({ rows }: AptAirport): Frequency[] {
  return rows.flatMap((row) => {
    const type = FREQUENCY_TYPE_BY_CODE[readText(row, 0)];
    if (!type) return [];
    // Automatic weather stations share the row code of an ATIS.
    const stationType = type === 'ATIS' ? /A[SW]OS/.exec(row.join(' '))?.[0] : undefined;
    return [{ type: stationType ?? type, mhz: restoreChannelMhz(readNumber(row, 1)) }];
  });
}
