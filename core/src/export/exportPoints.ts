import { formatArincCoordinate, type Position } from '../geo/index.ts';
import type { AirportSummary } from '../navdata/index.ts';
import type { FlightPlan } from '../plan/index.ts';
import type { RoutePoint } from '../route/index.ts';

export interface ExportPoint extends Position {
  name: string;
  altFt: number;
}

export interface ExportPoints {
  dep: ExportPoint;
  enroute: ExportPoint[];
  dest: ExportPoint;
}

/** Older avionics hold five characters of a name. */
const PORTABLE_NAME_PATTERN = /^[A-Z0-9]{1,5}$/;

function findPortableName(point: RoutePoint): string | null {
  if (point.kind === 'COORDINATE') return formatArincCoordinate(point);
  return PORTABLE_NAME_PATTERN.test(point.ident) ? point.ident : null;
}

function createAirportExportPoint({ icao, lat, lon, elevationFt }: AirportSummary): ExportPoint {
  return { name: icao, lat, lon, altFt: elevationFt };
}

/** Gives every point a portable name that is unique in the plan: its own, or WP1, WP2 and so on. */
export function listExportPoints(plan: FlightPlan): ExportPoints {
  const waypoints = plan.waypoints.slice(1, -1);
  const portableNames = waypoints.map(findPortableName);
  const reservedNames = new Set(portableNames);
  const usedNames = new Set([plan.dep, plan.dest]);
  let generatedCount = 0;

  function generateName(): string {
    generatedCount += 1;
    const name = `WP${generatedCount}`;
    return reservedNames.has(name) ? generateName() : name;
  }

  const enroute = waypoints.map(({ lat, lon, altFt }, index) => {
    const portableName = portableNames[index];
    const name = portableName && !usedNames.has(portableName) ? portableName : generateName();
    usedNames.add(name);
    return { name, lat, lon, altFt: altFt ?? plan.cruiseFt };
  });
  const { dep, dest } = plan.airports;
  return { dep: createAirportExportPoint(dep), enroute, dest: createAirportExportPoint(dest) };
}
