import { positionSchema, type Position } from './position.ts';

/** The named groups of a spelling's pattern. */
type Groups = Partial<Record<string, string>>;

const ARINC_HEMISPHERES: Record<string, Groups> = {
  N: { ns: 'N', ew: 'W' },
  E: { ns: 'N', ew: 'E' },
  S: { ns: 'S', ew: 'E' },
  W: { ns: 'S', ew: 'W' },
};

interface Spelling {
  pattern: RegExp;
  /** Supplies the parts that the spelling only implies. */
  getImpliedGroups?: (groups: Groups) => Groups | undefined;
}

const TOKEN_SPELLINGS: Spelling[] = [
  // NAT message: 54/20, 5430/20
  {
    pattern: /^(?<lat>\d\d)(?<latMin>\d\d)?\/(?<lon>\d\d)(?<lonMin>\d\d)?$/,
    getImpliedGroups: () => ({ ew: 'W' }),
  },
  // ICAO: 54N020W, 5430N020W, 5430N02000W, 543015N0200030W
  {
    pattern:
      /^(?<lat>\d\d)(?<latMin>\d\d)?(?<latSec>\d\d)?(?<ns>[NS])[ /]?(?<lon>\d{3})(?<lonMin>\d\d)?(?<lonSec>\d\d)?(?<ew>[EW])$/,
  },
  // Flight management computer: N54W020, N5430.5W02000.0
  {
    pattern:
      /^(?<ns>[NS])(?<lat>\d\d)(?<latMin>\d\d(?:\.\d+)?)?[ /]?(?<ew>[EW])(?<lon>\d{3})(?<lonMin>\d\d(?:\.\d+)?)?$/,
  },
  // ARINC 424 below 100° of longitude: 5420N
  {
    pattern: /^(?<lat>\d\d)(?<lon>\d\d)(?<quadrant>[NESW])$/,
    getImpliedGroups: ({ quadrant = '' }) => ARINC_HEMISPHERES[quadrant],
  },
  // ARINC 424 from 100° of longitude: 41N60
  {
    pattern: /^(?<lat>\d\d)(?<quadrant>[NESW])(?<lon>\d\d)$/,
    getImpliedGroups: ({ quadrant = '', lon }) => ({
      ...ARINC_HEMISPHERES[quadrant],
      lon: `1${lon}`,
    }),
  },
  // North Atlantic half degree: H5420, and the older N5420
  {
    pattern: /^[HN](?<lat>\d\d)(?<lon>\d\d)$/,
    getImpliedGroups: () => ({ latMin: '30', ew: 'W' }),
  },
];

function createAnglePattern(axis: 'lat' | 'lon'): string {
  const fraction = String.raw`(?:\.\d+)?`;
  return String.raw`(?<${axis}>\d{1,3}${fraction})(?: (?<${axis}Min>\d\d?${fraction}))?(?: (?<${axis}Sec>\d\d?${fraction}))?`;
}

const LAT = createAnglePattern('lat');
const LON = createAnglePattern('lon');

const TYPED_SPELLINGS: Spelling[] = [
  ...TOKEN_SPELLINGS,
  // 51.47 -0.45
  { pattern: /^(?<ns>[+-])?(?<lat>\d\d?(?:\.\d+)?) (?<ew>[+-])?(?<lon>\d{1,3}(?:\.\d+)?)$/ },
  // N51 28.2 W0 27.7
  { pattern: new RegExp(`^(?<ns>[NS]) ?${LAT} ?(?<ew>[EW]) ?${LON}$`) },
  // 51 28 12 N 0 27 42 W
  { pattern: new RegExp(`^${LAT} ?(?<ns>[NS]) ?${LON} ?(?<ew>[EW])$`) },
];

function readAngle(groups: Groups, axis: 'lat' | 'lon', hemisphere = '+'): number | null {
  const minutes = Number(groups[`${axis}Min`] ?? 0);
  const seconds = Number(groups[`${axis}Sec`] ?? 0);
  if (minutes >= 60 || seconds >= 60) return null;
  const degrees = Number(groups[axis]) + minutes / 60 + seconds / 3600;
  return degrees > 0 && 'SW-'.includes(hemisphere) ? -degrees : degrees;
}

function matchSpelling(text: string, spellings: Spelling[]): Position | null {
  for (const { pattern, getImpliedGroups } of spellings) {
    const matched = pattern.exec(text)?.groups;
    if (!matched) continue;
    const groups = { ...matched, ...getImpliedGroups?.(matched) };
    const lat = readAngle(groups, 'lat', groups.ns);
    const lon = readAngle(groups, 'lon', groups.ew);
    return positionSchema.safeParse({ lat, lon }).data ?? null;
  }
  return null;
}

/** Parses one upper-case token of a route or track message; null unless it is a coordinate. */
export function parseCoordinateToken(token: string): Position | null {
  return matchSpelling(token, TOKEN_SPELLINGS);
}

/** Parses a typed or pasted position: any token spelling, decimal degrees, or degrees and minutes. */
export function parseCoordinate(text: string): Position | null {
  const normalizedText = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[\s,;°º'"′″’”]+/g, ' ')
    .trim();
  return matchSpelling(normalizedText, TYPED_SPELLINGS);
}
