import { compareTracks, getTrackKey } from '../track.ts';
import {
  parseJsonDocument,
  readDaipResponse,
  readNatFeed,
  readNmsResponse,
  readNotamSearchResponse,
  readPage,
} from './envelopes.ts';
import {
  mergeParsedTracks,
  reportProblem,
  type ParsedTracks,
  type TrackMessage,
} from './message.ts';
import { parseNatMessages } from './natMessages.ts';
import { parseNatParts } from './natParts.ts';
import { parsePacificMessages } from './pacificMessages.ts';
import { sliceBefore } from './text.ts';

/** 1 MB. A day's messages for both oceans are under 50 kB. */
export const MAX_TRACK_TEXT_LENGTH = 1024 * 1024;
/** A day has about 40 tracks. */
export const MAX_TRACK_COUNT = 200;

const JSON_START = /(?:\[\s*)?\{\s*"/;

/** A feed answered with something other than its tracks. It never means "no tracks today". */
export class TrackFeedError extends Error {
  override name = 'TrackFeedError';
}

/** Keeps the last version of each track and one of each problem. */
function removeDuplicates({ tracks, problems }: ParsedTracks): ParsedTracks {
  const trackByKey = new Map(tracks.map((track) => [getTrackKey(track), track]));
  const problemByText = new Map(problems.map((problem) => [problem.description, problem]));
  return {
    tracks: [...trackByKey.values()].sort(compareTracks),
    problems: [...problemByText.values()],
  };
}

function createNoTracksError(feedName: string, { problems }: ParsedTracks): TrackFeedError {
  const details = problems.map(({ description }) => ` ${description}`).join('');
  return new TrackFeedError(`${feedName} body has messages but no parsable track.${details}`);
}

/**
 * Parses a response body of the FAA's nat.json. No tracks means that none are published.
 * @throws TrackFeedError on an error page, a changed shape or a changed message format.
 */
export function parseNatFeed(body: string, now: Date): ParsedTracks {
  const messages = readNatFeed(parseJsonDocument(body), now);
  if (!messages) {
    throw new TrackFeedError('NAT feed body is not a JSON array of { condition_message }');
  }
  const parsed = removeDuplicates(parseNatMessages(messages, now));
  if (parsed.tracks.length > 0) return parsed;

  // On a day without tracks the centres still send a well-formed message with only remarks.
  const isEmptyDay =
    parsed.problems.length === 0 &&
    messages.every((message) => parseNatParts(message, now).length > 0);
  if (!isEmptyDay) throw createNoTracksError('NAT feed', parsed);
  return parsed;
}

/**
 * Parses a response body of the DoD's Pacific query. No tracks means that none are published.
 * @throws TrackFeedError on an error page, a changed shape or a changed message format.
 */
export function parsePacificFeed(body: string, now: Date): ParsedTracks {
  const document = parseJsonDocument(body);
  const messages = readDaipResponse(document) ?? readNmsResponse(document);
  if (!messages) {
    throw new TrackFeedError('Pacific feed body is not JSON with group[].notams[].list[].rawtext');
  }
  const parsed = removeDuplicates(parsePacificMessages(messages, now));
  if (parsed.tracks.length === 0 && messages.length > 0) {
    throw createNoTracksError('Pacific feed', parsed);
  }
  return parsed;
}

function readJsonEnvelope(text: string, now: Date): TrackMessage[] | undefined {
  const document = parseJsonDocument(text);
  return (
    readNatFeed(document, now) ??
    readDaipResponse(document) ??
    readNmsResponse(document) ??
    readNotamSearchResponse(document)
  );
}

/** Undefined for JSON of an unknown shape. JSON further down follows a title, or is a page's script. */
function readAnyEnvelope(text: string, now: Date): TrackMessage[] | undefined {
  const textBeforeJson = sliceBefore(text, JSON_START);
  const messages = readJsonEnvelope(text.slice(textBeforeJson.length), now);
  const startsWithJson = textBeforeJson !== text && textBeforeJson.trim() === '';
  return startsWithJson ? messages : (messages ?? readPage(text));
}

function rejectInput(description: string): ParsedTracks {
  return reportProblem('UNREADABLE_INPUT', description);
}

/**
 * Parses whatever a pilot pastes: message text of either ocean, a web page or a feed response.
 * Never throws. A result without tracks has at least one problem that says why.
 */
export function parseTrackText(text: string, now: Date): ParsedTracks {
  if (text.length > MAX_TRACK_TEXT_LENGTH) {
    return rejectInput('This text is larger than 1 MB. Paste only the track message.');
  }
  const messages = readAnyEnvelope(text, now);
  if (!messages) return rejectInput('This JSON is cut off, or isn’t from a track feed.');

  const parsed = removeDuplicates(
    mergeParsedTracks([parseNatMessages(messages, now), parsePacificMessages(messages, now)]),
  );
  if (parsed.tracks.length > MAX_TRACK_COUNT) {
    return rejectInput(`This text has more than ${MAX_TRACK_COUNT} tracks. Paste fewer days.`);
  }
  if (parsed.tracks.length === 0 && parsed.problems.length === 0) {
    return rejectInput('No NAT or PACOTS tracks were found in this text.');
  }
  return parsed;
}
