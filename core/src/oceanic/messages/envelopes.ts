/** Extracts message texts from the documents that carry them. Knows nothing of track grammar. */
import { Parser } from 'htmlparser2';
import { z } from 'zod';

import type { ValidityWindow } from '../track.ts';
import type { TrackMessage } from './message.ts';
import { normalizeMessageText } from './text.ts';
import { createWindow, resolveIssueTimeMs } from './times.ts';

const optionalText = z.string().optional().catch(undefined);
const optionalTime = z.iso.datetime({ offset: true }).optional().catch(undefined);

const natFeedSchema = z.array(
  z.object({
    condition_message: z.string(),
    icao_id: optionalText,
    last_updated: optionalText,
    start_datetime: optionalTime,
    end_datetime: optionalTime,
  }),
);

const daipNotamSchema = z.object({ rawtext: z.string(), idshow: optionalText });
const daipSchema = z.object({
  error: z.literal(['', false]).nullish(),
  group: z.array(z.object({ notams: z.array(z.object({ list: z.array(daipNotamSchema) })) })),
});

const nmsNotamSchema = z.object({
  text: z.string(),
  number: optionalText,
  issued: optionalTime,
  effectiveStart: optionalTime,
  effectiveEnd: optionalTime,
});
const nmsFeatureSchema = z.object({
  properties: z.object({ coreNOTAMData: z.object({ notam: nmsNotamSchema }) }),
});
const nmsSchema = z.object({ data: z.object({ geojson: z.array(nmsFeatureSchema) }) });

const notamSearchSchema = z.object({
  notamList: z.array(z.object({ icaoMessage: optionalText, traditionalMessage: optionalText })),
});

/** In plain text this opens no tag, but the HTML parser would drop everything after it. */
const UNCLOSED_BRACKET = /<(?![^<>]*>)/g;
const LINE_BREAKING_TAGS = new Set(['br', 'div', 'li', 'p', 'pre', 'td', 'th', 'title']);

function readIsoWindow(from?: string, to?: string): ValidityWindow | undefined {
  return from && to ? createWindow(Date.parse(from), Date.parse(to)) : undefined;
}

/** Returns undefined, which no reader accepts, unless `text` is JSON. */
export function parseJsonDocument(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

/** Reads the FAA's nat.json. Like each reader here, returns undefined for any other shape. */
export function readNatFeed(document: unknown, now: Date): TrackMessage[] | undefined {
  return natFeedSchema.safeParse(document).data?.map((part) => ({
    text: normalizeMessageText(part.condition_message),
    window: readIsoWindow(part.start_datetime, part.end_datetime),
    issuer: part.icao_id,
    issuedAtMs: part.last_updated ? resolveIssueTimeMs(part.last_updated, now) : undefined,
  }));
}

/** Reads a response of the US DoD's Aeronautical Information Portal. */
export function readDaipResponse(document: unknown): TrackMessage[] | undefined {
  return daipSchema
    .safeParse(document)
    .data?.group.flatMap(({ notams }) => notams.flatMap(({ list }) => list))
    .map(({ rawtext, idshow }) => ({ text: normalizeMessageText(rawtext), notamNumber: idshow }));
}

/** Reads a response of the FAA's NOTAM Management Service. */
export function readNmsResponse(document: unknown): TrackMessage[] | undefined {
  return nmsSchema.safeParse(document).data?.data.geojson.map(({ properties }) => {
    const { notam } = properties.coreNOTAMData;
    return {
      text: normalizeMessageText(notam.text),
      window: readIsoWindow(notam.effectiveStart, notam.effectiveEnd),
      issuedAtMs: notam.issued ? Date.parse(notam.issued) : undefined,
      notamNumber: notam.number,
    };
  });
}

/** Reads a response of the FAA's NOTAM Search. */
export function readNotamSearchResponse(document: unknown): TrackMessage[] | undefined {
  return notamSearchSchema.safeParse(document).data?.notamList.map((notam) => ({
    text: normalizeMessageText(notam.icaoMessage?.trim() || notam.traditionalMessage || ''),
  }));
}

/** Treats every element as empty. Tracking nesting takes quadratic time on unclosed tags. */
class FlatHtmlParser extends Parser {
  protected override isVoidElement(): boolean {
    return true;
  }
}

/** Reads an HTML page. Plain text is a page without tags, so it passes through unchanged. */
export function readPage(page: string): TrackMessage[] {
  const chunks: string[] = [];
  new FlatHtmlParser({
    ontext: (text) => chunks.push(text),
    onopentagname: (tagName) => chunks.push(LINE_BREAKING_TAGS.has(tagName) ? '\n' : ''),
  }).end(page.replace(UNCLOSED_BRACKET, ' '));
  return [{ text: normalizeMessageText(chunks.join('')) }];
}
