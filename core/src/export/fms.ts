import type { FlightPlan } from '../plan/index.ts';
import { listExportPoints, type ExportPoint } from './exportPoints.ts';

const AIRPORT_ROW_TYPE = 1;
const COORDINATE_ROW_TYPE = 28;

function formatRow(rowType: number, via: string, { name, altFt, lat, lon }: ExportPoint): string {
  return [rowType, name, via, ...[altFt, lat, lon].map((value) => value.toFixed(6))].join(' ');
}

/** X-Plane's format 1100. Points are coordinates, so they don't depend on the simulator's data. */
export function formatFms(plan: FlightPlan, cycle: string): string {
  const { dep, enroute, dest } = listExportPoints(plan);
  const rows = [
    formatRow(AIRPORT_ROW_TYPE, 'ADEP', dep),
    ...enroute.map((point) => formatRow(COORDINATE_ROW_TYPE, 'DRCT', point)),
    formatRow(AIRPORT_ROW_TYPE, 'ADES', dest),
  ];
  const fourDigitCycle = cycle.replace('.', '').slice(-4);
  const header = [
    'I',
    '1100 Version',
    `CYCLE ${fourDigitCycle}`,
    `ADEP ${dep.name}`,
    `ADES ${dest.name}`,
    `NUMENR ${rows.length}`,
  ];
  return `${[...header, ...rows].join('\n')}\n`;
}
