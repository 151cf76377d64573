import { computeDistanceNm, sortByDistance, type NamedPosition } from '@thirty-west/core/geo';

import { createFix, type SourceNavpoint, type SourceSegment } from '../dat/enrouteDat.ts';
import { groupBy } from '../groupBy.ts';

export interface NetworkSources {
  navaids: SourceNavpoint[];
  /** Stations without a bearing; only those on an airway are kept. */
  dmes: SourceNavpoint[];
  fixes: SourceNavpoint[];
  gateways: readonly NamedPosition[];
  segments: SourceSegment[];
}

/** Its ends are elements of the network's `navpoints`, compared by identity. */
export interface NetworkSegment extends SourceSegment {
  from: SourceNavpoint;
  to: SourceNavpoint;
}

export interface Network {
  navpoints: SourceNavpoint[];
  /** Navaids, airway fixes and oceanic gateways: what an enroute chart shows. */
  enrouteNavpoints: Set<SourceNavpoint>;
  segments: NetworkSegment[];
}

/** The airway file's positions often differ a little from those in the fix and navaid files. */
const AIRWAY_END_TOLERANCE_NM = 5;
/** A namesake further from a gateway than this is another fix, not its former position. */
const GATEWAY_TOLERANCE_NM = 300;

/** Joins the airway ends and the gateways to the navpoints that they name. */
export function buildNetwork(sources: NetworkSources): Network {
  const { navaids, dmes, fixes, gateways } = sources;
  const navpointsByIdent = groupBy([...navaids, ...dmes, ...fixes], ({ ident }) => ident);
  const enrouteNavpoints = new Set(navaids);

  function findOrCreateNavpoint(point: NamedPosition, toleranceNm: number): SourceNavpoint {
    const namesakes = navpointsByIdent.get(point.ident) ?? [];
    const candidates = namesakes.filter((other) => computeDistanceNm(point, other) <= toleranceNm);
    const [nearest] = sortByDistance(candidates, point);
    const navpoint = nearest ?? createFix(point);
    if (!nearest) navpointsByIdent.set(point.ident, [...namesakes, navpoint]);
    enrouteNavpoints.add(navpoint);
    return navpoint;
  }

  const segments = sources.segments
    .map((segment) => ({
      ...segment,
      from: findOrCreateNavpoint(segment.from, AIRWAY_END_TOLERANCE_NM),
      to: findOrCreateNavpoint(segment.to, AIRWAY_END_TOLERANCE_NM),
    }))
    .filter(({ from, to }) => from !== to);

  for (const gateway of gateways) {
    const navpoint = findOrCreateNavpoint(gateway, GATEWAY_TOLERANCE_NM);
    navpoint.lat = gateway.lat;
    navpoint.lon = gateway.lon;
  }

  return { navpoints: [...new Set([...enrouteNavpoints, ...fixes])], enrouteNavpoints, segments };
}
