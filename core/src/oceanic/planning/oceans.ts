import type { BoundingBox } from '../../geo/index.ts';
import { OCEANIC_GATEWAYS, type OceanicGateway } from '../../navdata/index.ts';
import type { TrackSystem } from '../track.ts';

/** The stretch of a 10° meridian that lies in oceanic airspace. */
export type Meridian = [lon: number, minLat: number, maxLat: number];

interface Ocean {
  /** From west to east. */
  meridians: Meridian[];
  /** How far from the great circle the wind can make it worth flying. */
  latMarginDeg: number;
  coastalAreas: string[];
  /** Gateway areas in mid-ocean, which serve flights to or over their own islands. */
  islandAreas: string[];
  /** Fixes here lie behind the oceanic boundary, so a route cannot enter or leave at them. */
  domesticBoxes: BoundingBox[];
}

export const OCEANS: Record<TrackSystem, Ocean> = {
  NAT: {
    meridians: [
      [-60, 19, 42],
      [-50, 19, 78],
      [-40, 22, 78],
      [-30, 25, 78],
      [-20, 32, 76],
      [-10, 62, 74],
    ],
    latMarginDeg: 10,
    coastalAreas: ['gander', 'new-york', 'shanwick', 'santa-maria'],
    islandAreas: ['reykjavik'],
    domesticBoxes: [
      { south: 48.9, west: -14.5, north: 56.98, east: -5 },
      { south: 52, west: -70, north: 66, east: -60.5 },
    ],
  },
  PACOTS: {
    meridians: [
      [140, 20, 30],
      [150, 20, 37],
      [160, 18, 46],
      [170, 18, 51],
      [180, 18, 58],
      [-170, 18, 58],
      [-160, 26, 58],
      [-150, 24, 57],
      [-140, 26, 56],
      [-130, 28, 46],
    ],
    latMarginDeg: 18,
    coastalAreas: ['japan', 'us-west', 'canada-west'],
    islandAreas: ['alaska', 'hawaii'],
    domesticBoxes: [
      { south: 34.1, west: -124.9, north: 51, east: -110 },
      { south: 32, west: 138, north: 42, east: 144.5 },
    ],
  },
};

export function listBoundaryGateways({
  coastalAreas,
  islandAreas,
  domesticBoxes,
}: Ocean): OceanicGateway[] {
  const areas = [...coastalAreas, ...islandAreas];
  const isDomestic = ({ lat, lon }: OceanicGateway): boolean =>
    domesticBoxes.some(
      (box) => lat > box.south && lat < box.north && lon > box.west && lon < box.east,
    );
  return OCEANIC_GATEWAYS.filter((gateway) => areas.includes(gateway.area) && !isDomestic(gateway));
}
