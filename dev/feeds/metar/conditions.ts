/** One kind of weather, as the groups of a raw report and as the feed decodes them. */
export interface Conditions {
  groups: Record<'wind' | 'statuteMiles' | 'metres' | 'sky' | 'temperature', string>;
  decoded: { visib: number | string; altim: number } & Record<string, unknown>;
}

const FAIR: Conditions = {
  groups: {
    wind: '24008KT',
    statuteMiles: '10SM',
    metres: '9999',
    sky: 'FEW045',
    temperature: '18/09',
  },
  decoded: {
    fltCat: 'VFR',
    wdir: 240,
    wspd: 8,
    visib: '10+',
    clouds: [{ cover: 'FEW', base: 4500 }],
    temp: 18,
    dewp: 9,
    altim: 1021,
  },
};

const GUSTY: Conditions = {
  groups: {
    wind: '31016G27KT',
    statuteMiles: '10SM',
    metres: '9999',
    sky: 'SCT038 BKN250',
    temperature: '07/M03',
  },
  decoded: {
    fltCat: 'VFR',
    wdir: 310,
    wspd: 16,
    wgst: 27,
    visib: '10+',
    clouds: [
      { cover: 'SCT', base: 3800 },
      { cover: 'BKN', base: 25000 },
    ],
    temp: 7,
    dewp: -3,
    altim: 1012,
  },
};

const SHOWERS: Conditions = {
  groups: {
    wind: '23014KT',
    statuteMiles: '5SM',
    metres: '8000',
    sky: '-SHRA SCT012 BKN024',
    temperature: '11/09',
  },
  decoded: {
    fltCat: 'MVFR',
    wdir: 230,
    wspd: 14,
    visib: 4.97,
    clouds: [
      { cover: 'SCT', base: 1200 },
      { cover: 'BKN', base: 2400 },
    ],
    temp: 11,
    dewp: 9,
    altim: 1004,
  },
};

const RAIN: Conditions = {
  groups: {
    wind: '16011KT',
    statuteMiles: '2SM',
    metres: '3200',
    sky: 'RA OVC007',
    temperature: '09/08',
  },
  decoded: {
    fltCat: 'IFR',
    wdir: 160,
    wspd: 11,
    visib: 2,
    clouds: [{ cover: 'OVC', base: 700 }],
    temp: 9,
    dewp: 8,
    altim: 998,
  },
};

const FOG: Conditions = {
  groups: {
    wind: 'VRB02KT',
    statuteMiles: '1/4SM',
    metres: '0400',
    sky: 'FG VV002',
    temperature: '12/12',
  },
  decoded: {
    fltCat: 'LIFR',
    wdir: 'VRB',
    wspd: 2,
    visib: 0.25,
    clouds: [{ cover: 'OVX', base: 200 }],
    temp: 12,
    dewp: 12,
    altim: 1026,
  },
};

/** Airports with fixed weather, which together show every state. EGLM has no report. */
const CONDITIONS_BY_AIRPORT = new Map([
  ['KLAX', FAIR],
  ['KJFK', GUSTY],
  ['EGLL', SHOWERS],
  ['LFPG', RAIN],
  ['KSFO', FOG],
  ['EGLM', null],
]);
const COMMON_CONDITIONS = [FAIR, GUSTY, FAIR, SHOWERS];

/** The same airport always has the same weather. */
export function selectConditions(icao: string): Conditions | null {
  const hash = [...icao].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const conditions = CONDITIONS_BY_AIRPORT.has(icao)
    ? CONDITIONS_BY_AIRPORT.get(icao)
    : COMMON_CONDITIONS[hash % COMMON_CONDITIONS.length];
  return conditions ?? null;
}
