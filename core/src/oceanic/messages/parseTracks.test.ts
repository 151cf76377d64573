import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  FUKUOKA_MESSAGE,
  NAT_MESSAGE,
  OAKLAND_MESSAGE,
  TRACK_FIXTURE_TIME as NOW,
} from '../../../../test/support/trackFixtures.ts';
import { publishedTrackSchema } from '../track.ts';
import {
  MAX_TRACK_TEXT_LENGTH,
  parseNatFeed,
  parsePacificFeed,
  parseTrackText,
  TrackFeedError,
} from './parseTracks.ts';

const PACIFIC_NOTAMS = [...OAKLAND_MESSAGE.split('\n\n'), FUKUOKA_MESSAGE];
const ALL_MESSAGES = [NAT_MESSAGE, ...PACIFIC_NOTAMS].join('\n');
const ERROR_PAGE = '<html><body><h1>403 Forbidden</h1></body></html>';

const parseText = (text) => parseTrackText(text, NOW);
const createNatBody = (texts, fields = {}) =>
  JSON.stringify(texts.map((text) => ({ condition_message: text, ...fields })));
const createDaipBody = (texts, fields = {}) =>
  JSON.stringify({
    group: [{ notams: [{ list: texts.map((rawtext) => ({ rawtext })) }] }],
    ...fields,
  });

describe('parseNatFeed', () => {
  it('joins parts that arrive as separate elements', () => {
    expect(parseNatFeed(createNatBody(NAT_MESSAGE.split('\n\n')), NOW)).toEqual(
      parseText(NAT_MESSAGE),
    );
  });

  it('prefers the window of the envelope', () => {
    const body = createNatBody([NAT_MESSAGE], {
      start_datetime: '2020-12-31T11:30:00Z',
      end_datetime: '2020-12-31T19:00:00Z',
    });
    expect(parseNatFeed(body, NOW).tracks[0].validFrom).toBe('2020-12-31T11:30:00.000Z');
  });

  it.each([
    ['an empty array', []],
    [
      'a message with only remarks',
      [
        'NAT-1/1 TRACKS FLS 340/400 INCLUSIVE\nJAN 01/0100Z TO JAN 01/0800Z\nREMARKS:\n1.TMI IS 001',
      ],
    ],
  ])('reads %s as a day without tracks', (_, texts) => {
    expect(parseNatFeed(createNatBody(texts), NOW)).toEqual({ tracks: [], problems: [] });
  });

  it.each([
    ['an empty body', ''],
    ['an error page', ERROR_PAGE],
    ['an error object', '{"error":"Forbidden"}'],
    ['a renamed field', JSON.stringify([{ message: NAT_MESSAGE }])],
    ['an unrelated message', createNatBody(['SERVICE UNDER MAINTENANCE'])],
    ['a changed grammar', createNatBody([NAT_MESSAGE.replaceAll('LVLS', 'LEVELS')])],
  ])('throws on %s', (_, body) => {
    expect(() => parseNatFeed(body, NOW)).toThrow(TrackFeedError);
  });
});

describe('parsePacificFeed', () => {
  it('reads the tracks of both centres', () => {
    const { tracks } = parsePacificFeed(createDaipBody(PACIFIC_NOTAMS), NOW);
    expect(tracks.map(({ id }) => id)).toEqual(['1', '2', '8', 'F']);
  });

  it('reads an empty list as a day without tracks', () => {
    expect(parsePacificFeed(createDaipBody([]), NOW)).toEqual({ tracks: [], problems: [] });
  });

  it.each([
    ['an error page', ERROR_PAGE],
    ['an error field', createDaipBody([], { error: 'Query failed' })],
    ['a renamed field', createDaipBody(PACIFIC_NOTAMS).replaceAll('rawtext', 'body')],
    ['only unrelated NOTAMs', createDaipBody(['RWY 12 CLSD'])],
  ])('throws on %s', (_, body) => {
    expect(() => parsePacificFeed(body, NOW)).toThrow(TrackFeedError);
  });
});

describe('parseTrackText', () => {
  it('reads both oceans from one text', () => {
    const { tracks, problems } = parseText(ALL_MESSAGES);
    expect(tracks.map(({ id }) => id).join('')).toBe('ABCYZ128F');
    expect(problems).toEqual([]);
  });

  it.each([
    ['lower case', (text) => text.toLowerCase()],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['indentation', (text) => text.replaceAll('\n', '\n\t  ')],
    ['empty lines', (text) => text.replaceAll('\n', '\n\n')],
    ['lost line breaks', (text) => text.replaceAll('\n', ' ')],
    ['no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['a title', (text) => `[Event] A list of tracks for 31/12 <3\n\n${text}`],
    ['an unclosed angle bracket', (text) => `No tracks <FL340 tonight\n${text}`],
    ['quote markers', (text) => text.replaceAll(/^/gm, '> ')],
    ['an HTML page', (text) => `<html><script>a<b</script><p>${text.replaceAll('\n', '<br>')}`],
  ])('is unaffected by %s', (_, transform) => {
    expect(parseText(transform(ALL_MESSAGES))).toEqual(parseText(ALL_MESSAGES));
  });

  it.each([
    ['DAIP', createDaipBody(PACIFIC_NOTAMS)],
    ['titled DAIP', `Tonight's tracks\n${createDaipBody(PACIFIC_NOTAMS)}`],
    [
      'NMS',
      JSON.stringify({
        data: {
          geojson: PACIFIC_NOTAMS.map((text) => ({
            properties: { coreNOTAMData: { notam: { text } } },
          })),
        },
      }),
    ],
    [
      'NOTAM Search',
      JSON.stringify({ notamList: PACIFIC_NOTAMS.map((icaoMessage) => ({ icaoMessage })) }),
    ],
  ])('reads a %s response', (_, body) => {
    expect(parseText(body)).toEqual(parseText(PACIFIC_NOTAMS.join('\n')));
  });

  it.each([
    ['unrelated text', 'Have a good flight', 'No NAT or PACOTS tracks were found'],
    ['truncated JSON', createNatBody([NAT_MESSAGE]).slice(0, -9), 'This JSON is cut off'],
    ['oversized text', NAT_MESSAGE.padEnd(MAX_TRACK_TEXT_LENGTH + 1), 'larger than 1 MB'],
  ])('explains why it cannot read %s', (_, text, explanation) => {
    expect(parseText(text)).toEqual({
      tracks: [],
      problems: [{ kind: 'UNREADABLE_INPUT', description: expect.stringContaining(explanation) }],
    });
  });
});

describe('fuzzing', () => {
  function expectWellFormedResult(text) {
    const { tracks, problems } = parseText(text);
    expect(tracks.length + problems.length).toBeGreaterThan(0);
    for (const track of publishedTrackSchema.array().parse(tracks)) {
      expect(track.fixes.length).toBeGreaterThan(1);
      expect(Date.parse(track.validTo)).toBeGreaterThan(Date.parse(track.validFrom));
    }
  }

  const token = fc.constantFrom(...ALL_MESSAGES.split(/(?=\s)/));
  const edit = fc.record({
    index: fc.nat(ALL_MESSAGES.length),
    deleteCount: fc.nat(40),
    insertion: fc.oneof(token, fc.string({ unit: 'binary', maxLength: 4 })),
  });
  const applyEdit = (text, { index, deleteCount, insertion }) =>
    text.slice(0, index) + insertion + text.slice(index + deleteCount);

  it('returns a well-formed result for corrupted messages', () => {
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 30, size: 'max' }), (edits) =>
        expectWellFormedResult(edits.reduce(applyEdit, ALL_MESSAGES)),
      ),
      { numRuns: 400 },
    );
  });

  it('returns a well-formed result for shuffled lines', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(ALL_MESSAGES.split('\n')), (lines) =>
        expectWellFormedResult(lines.join('\n')),
      ),
      { numRuns: 300 },
    );
  });

  it('never returns a track with missing points from a truncated message', () => {
    const completeFixLists = parseText(ALL_MESSAGES).tracks.map(({ fixes }) => fixes);
    fc.assert(
      fc.property(fc.nat(ALL_MESSAGES.length), (length) => {
        for (const { fixes } of parseText(ALL_MESSAGES.slice(0, length)).tracks) {
          expect(completeFixLists).toContainEqual(fixes);
        }
      }),
      { numRuns: 300 },
    );
  });
});
