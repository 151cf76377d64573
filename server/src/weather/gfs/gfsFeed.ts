import { utc } from '@date-fns/utc';
import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import { subHours } from 'date-fns/subHours';

import { UpstreamError, type HttpClient } from '../../upstream/httpClient.ts';
import { floorToHours } from './floorToHours.ts';
import { parseGfsIndex } from './gfsIndex.ts';

/** One forecast hour of one model run. */
export interface GfsFile {
  issuedAt: Date;
  validAt: Date;
  /** Fetches the GRIB2 message of a field that is named as in the index: "UGRD:250 mb". */
  fetchMessage(field: string): Promise<Buffer>;
}

export interface GfsFeed {
  openFile(issuedAt: Date, validAt: Date): Promise<GfsFile>;
  /** Opens the file for `validAt` of the newest run that has published it. */
  openNewestFile(validAt: Date, now: Date): Promise<GfsFile>;
}

const RUN_INTERVAL_HOURS = 6;
const MAX_RUN_AGE_HOURS = 24;
const MAX_INDEX_BYTES = 500_000;
const MAX_MESSAGE_BYTES = 8_000_000;
const PARTIAL_CONTENT_STATUS = 206;

/** S3 reports a missing key as 403 when the bucket cannot be listed. */
function isMissingFile(error: unknown): boolean {
  return error instanceof UpstreamError && (error.status === 404 || error.status === 403);
}

function formatPath(template: string, issuedAt: Date, validAt: Date): string {
  return template
    .replaceAll('{YYYYMMDD}', format(issuedAt, 'yyyyMMdd', { in: utc }))
    .replaceAll('{HH}', format(issuedAt, 'HH', { in: utc }))
    .replaceAll('{FFF}', String(differenceInHours(validAt, issuedAt)).padStart(3, '0'));
}

/** Reads NOAA's GFS. Its layout changes between versions, so each of `pathTemplates` is tried. */
export function createGfsFeed(http: HttpClient, baseUrl: string, pathTemplates: string[]): GfsFeed {
  /** The template that last answered comes first. */
  let templates = pathTemplates;

  async function fetchIndex(fileUrl: string): Promise<Map<string, string>> {
    const url = `${fileUrl}.idx`;
    const { body } = await http.request({ url, maxBytes: MAX_INDEX_BYTES });
    const ranges = parseGfsIndex(body.toString());
    if (ranges.size === 0) throw new UpstreamError(`${url} is not a GFS index`);
    return ranges;
  }

  async function fetchRange(url: string, range: string): Promise<Buffer> {
    const headers = { Range: range };
    const { status, body } = await http.request({ url, headers, maxBytes: MAX_MESSAGE_BYTES });
    if (status === PARTIAL_CONTENT_STATUS) return body;
    throw new UpstreamError(`${url} responded to ${range} with status ${status}`);
  }

  async function findFile(issuedAt: Date, validAt: Date): Promise<GfsFile | null> {
    for (const template of templates) {
      const url = `${baseUrl}/${formatPath(template, issuedAt, validAt)}`;
      const ranges = await fetchIndex(url).catch((error: unknown) => {
        if (isMissingFile(error)) return null;
        throw error;
      });
      if (!ranges) continue;

      templates = [template, ...pathTemplates.filter((other) => other !== template)];
      const fetchMessage = async (field: string): Promise<Buffer> => {
        const range = ranges.get(field);
        if (!range) throw new UpstreamError(`The index of ${url} has no field "${field}"`);
        return fetchRange(url, range);
      };
      return { issuedAt, validAt, fetchMessage };
    }
    return null;
  }

  return {
    async openFile(issuedAt, validAt) {
      const file = await findFile(issuedAt, validAt);
      if (file) return file;
      throw new UpstreamError(
        `GFS run ${issuedAt.toISOString()} has no file for ${validAt.toISOString()}`,
      );
    },
    async openNewestFile(validAt, now) {
      const newestRun = floorToHours(now, RUN_INTERVAL_HOURS);
      for (let ageHours = 0; ageHours <= MAX_RUN_AGE_HOURS; ageHours += RUN_INTERVAL_HOURS) {
        const file = await findFile(subHours(newestRun, ageHours), validAt);
        if (file) return file;
      }
      throw new UpstreamError(
        `${baseUrl} responded with 403 or 404 for every GFS run of the last ${MAX_RUN_AGE_HOURS} hours`,
      );
    },
  };
}
