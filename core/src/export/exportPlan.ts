import type { FlightPlan } from '../plan/index.ts';
import type { ExportTarget } from '../settings/index.ts';
import { formatFms } from './fms.ts';
import { formatPln2020, formatPln2024 } from './pln.ts';

/** Above this count X-Plane may truncate a plan. */
export const XPLANE_WAYPOINT_LIMIT = 100;

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Neither extension has a registered type, and a text type invites apps to append ".txt". */
const MIME_TYPE = 'application/octet-stream';

const FORMATS = {
  msfs2024: { extension: 'pln', formatContent: formatPln2024 },
  msfs2020: { extension: 'pln', formatContent: formatPln2020 },
  xplane: { extension: 'fms', formatContent: formatFms },
};

export function formatExportFileName({ dep, dest }: FlightPlan, target: ExportTarget): string {
  return `${dep}${dest}.${FORMATS[target].extension}`;
}

/** `cycle` is the navigation database's, as "2013.10". */
export function exportPlan(plan: FlightPlan, target: ExportTarget, cycle: string): ExportedFile {
  const content = FORMATS[target].formatContent(plan, cycle);
  return { fileName: formatExportFileName(plan, target), mimeType: MIME_TYPE, content };
}
