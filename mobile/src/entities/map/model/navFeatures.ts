import type { BoundingBox } from '@thirty-west/core/geo';
import type {
  AirportSummary,
  AirwaySegment,
  NavDatabase,
  Navpoint,
} from '@thirty-west/core/navdata';

import { addOverscan, getSnappedBox, type Viewport } from '@/shared/map/model';

import { selectChartDetail, type AirwayLayer, type ChartDetail } from './chartDetail';

export interface NavFeatures {
  /** The most important first. */
  airports: AirportSummary[];
  navpoints: Navpoint[];
  segments: AirwaySegment[];
}

export const NO_NAV_FEATURES: NavFeatures = { airports: [], navpoints: [], segments: [] };

type NavFeatureRequest = Pick<ChartDetail, 'airportSizes' | 'navpointKinds' | 'airwayLayer'> & {
  box: BoundingBox;
};

/** Nearby viewports give equal requests, so that one result serves them all. */
export function createNavFeatureRequest(
  viewport: Viewport,
  selectedLayer: AirwayLayer | null,
): NavFeatureRequest {
  const { airportSizes, navpointKinds, airwayLayer } = selectChartDetail(
    viewport.camera.zoom,
    selectedLayer,
  );
  return { box: getSnappedBox(addOverscan(viewport)), airportSizes, navpointKinds, airwayLayer };
}

export async function loadNavFeatures(
  database: NavDatabase,
  { box, airportSizes, navpointKinds, airwayLayer }: NavFeatureRequest,
): Promise<NavFeatures> {
  const [airports, navpoints, segments] = await Promise.all([
    database.listAirports(box, airportSizes),
    navpointKinds.length > 0 ? database.listNavpoints(box, navpointKinds) : [],
    airwayLayer ? database.listAirwaySegments(box, airwayLayer) : [],
  ]);
  const airwayIdents = new Set<string>();
  for (const { from, to } of segments) airwayIdents.add(from.ident).add(to.ident);
  return {
    airports,
    // A fix of the other airway layer would stand on no line.
    navpoints: navpoints.filter(({ kind, ident }) => kind !== 'FIX' || airwayIdents.has(ident)),
    segments,
  };
}
