import type { AirportSummary, NavpointKind } from '@thirty-west/core/navdata';

export type AirwayLayer = 'HIGH' | 'LOW';

/** What the chart shows at one zoom. */
export interface ChartDetail {
  airportSizes: AirportSummary['size'][];
  navpointKinds: NavpointKind[];
  airwayLayer: AirwayLayer | null;
  hasTrackNames: boolean;
  hasTrackPoints: boolean;
  /** Names along the legs of the route and of the tracks. */
  hasLegNames: boolean;
  hasAirwayNames: boolean;
  hasFrequencies: boolean;
}

const MIN_ZOOMS = {
  airports: { LARGE: 0, MEDIUM: 5.25, SMALL: 7.25 },
  navpoints: { VOR: 5.25, NDB: 6.75, FIX: 6.25 },
  airways: { HIGH: 4.5, LOW: 5 },
  trackNames: 2.25,
  trackPoints: 3.75,
  legNames: 2.75,
  airwayNames: 6.25,
  frequencies: 6.75,
};

function listVisibleKeys<Key extends string>(minZooms: Record<Key, number>, zoom: number): Key[] {
  return (Object.keys(minZooms) as Key[]).filter((key) => zoom >= minZooms[key]);
}

/** `airwayLayer` is null while the enroute layer is off. Fixes belong to that layer. */
export function selectChartDetail(zoom: number, airwayLayer: AirwayLayer | null): ChartDetail {
  return {
    airportSizes: listVisibleKeys(MIN_ZOOMS.airports, zoom),
    navpointKinds: listVisibleKeys(MIN_ZOOMS.navpoints, zoom).filter(
      (kind) => kind !== 'FIX' || airwayLayer !== null,
    ),
    airwayLayer: airwayLayer && zoom >= MIN_ZOOMS.airways[airwayLayer] ? airwayLayer : null,
    hasTrackNames: zoom >= MIN_ZOOMS.trackNames,
    hasTrackPoints: zoom >= MIN_ZOOMS.trackPoints,
    hasLegNames: zoom >= MIN_ZOOMS.legNames,
    hasAirwayNames: zoom >= MIN_ZOOMS.airwayNames,
    hasFrequencies: zoom >= MIN_ZOOMS.frequencies,
  };
}
