import { describe, expect, it } from 'vitest';

import { NAT_MESSAGE, TRACK_FIXTURE_TIME } from '../../../../test/support/trackFixtures.ts';
import { parseTrackText } from './parseTracks.ts';

const [FIRST_PART, SECOND_PART, EASTBOUND_PART] = NAT_MESSAGE.split('\n\n');

const parseMessages = (...texts) => parseTrackText(texts.join('\n'), TRACK_FIXTURE_TIME);
const listIds = ({ tracks }) => tracks.map(({ id }) => id).join('');
const listProblems = ({ problems }) => problems.map(({ description }) => description);
const findTrack = ({ tracks }, id) => tracks.find((track) => track.id === id);

describe('NAT tracks', () => {
  it('reads every field of a track', () => {
    expect(findTrack(parseMessages(NAT_MESSAGE), 'A')).toEqual({
      id: 'A',
      system: 'NAT',
      direction: 'WEST',
      fixes: ['ERAKA', '60/20', '61/30', '61/40', '60/50', 'URTAK'],
      validFrom: '2026-12-31T11:30:00.000Z',
      validTo: '2026-12-31T19:00:00.000Z',
      levels: [330, 340, 350, 370, 400],
      tmi: '365',
      pbcs: null,
      narRoutes: ['N810A', 'N814C'],
      feederRoutes: ['ETSOM'],
      remarks: [
        'TMI IS 365.',
        'PBCS OTS LEVELS 350-380. PBCS TRACKS AS FOLLOWS TRACK B END OF PBCS OTS',
        '20 MINUTES OF DELAY ARE LIKELY ON TRACK C AND NEAR 52/20. SEE PARA 7.1 OF THE BULLETIN.',
      ],
    });
  });

  it('marks only the tracks of the PBCS list as PBCS', () => {
    const pbcsTracks = parseMessages(NAT_MESSAGE).tracks.filter(({ pbcs }) => pbcs);
    expect(pbcsTracks).toMatchObject([{ id: 'B', pbcs: { minLevel: 350, maxLevel: 380 } }]);
  });

  it('keeps two sets with the same window apart', () => {
    const result = parseMessages(
      NAT_MESSAGE.replace('JAN 01/0100Z TO JAN 01/0800Z', 'DEC 31/1130Z TO DEC 31/1900Z'),
    );
    expect(result.tracks.map(({ tmi }) => tmi)).toEqual(['365', '365', '365', '001', '001']);
  });

  it('reads a briefing that has only the window as its heading', () => {
    const briefing = NAT_MESSAGE.replace(/^(\d{6} .*|\(NAT.*|.*PART .*)\n/gm, '');
    expect(parseMessages(briefing)).toEqual(parseMessages(NAT_MESSAGE));
  });

  it.each([
    ['60/20 61/30 61/40 60/50 URTAK', '', 'has fewer than two points'],
    ['61/30', '91/30', 'has a point that can’t be read: “91/30”'],
    ['330 340 350 370 400', 'NIL', 'lists no flight levels'],
    ['330 340 350 370 400', '330 34', 'has a flight level that can’t be read'],
    ['EAST LVLS NIL', 'EAST LVLS 310', 'lists flight levels in both directions'],
    ['60/20 61/30 61/40 60/50', '60/50 60/20', 'is westbound, but its points run east'],
  ])('rejects only the track in which "%s" becomes "%s"', (original, replacement, reason) => {
    const result = parseMessages(NAT_MESSAGE.replace(original, replacement));
    expect(listIds(result)).toBe('BCYZ');
    expect(listProblems(result)).toEqual([`NAT A ${reason}.`]);
  });

  it('reports a track that has lost its letter', () => {
    const result = parseMessages(NAT_MESSAGE.replace('B BILTO', 'BILTO'));
    expect(listIds(result)).toBe('ACYZ');
    expect(listProblems(result)).toEqual(['A NAT track has no letter before its points.']);
  });
});

describe('NAT parts', () => {
  it('accepts parts in any order', () => {
    expect(parseMessages(SECOND_PART, EASTBOUND_PART, FIRST_PART)).toEqual(
      parseMessages(NAT_MESSAGE),
    );
  });

  it('ignores repeated parts', () => {
    expect(parseMessages(FIRST_PART, NAT_MESSAGE, SECOND_PART)).toEqual(parseMessages(NAT_MESSAGE));
  });

  it('reports a missing part and keeps the other parts', () => {
    const result = parseMessages(SECOND_PART);
    expect(listIds(result)).toBe('C');
    expect(listProblems(result)).toEqual([
      'Part 1 of 2 of the NAT message for 31 Dec 11:30Z is missing.',
    ]);
  });

  const reissue = [FIRST_PART.replace(/B BILTO[^-]*-\n/, ''), SECOND_PART.replace('365', '365A')]
    .join('\n')
    .replaceAll(/^3020/gm, '3106');

  it.each([
    ['after', [FIRST_PART, SECOND_PART, reissue]],
    ['before', [reissue, FIRST_PART, SECOND_PART]],
  ])('replaces a set by its reissue pasted %s it', (_, texts) => {
    expect(parseMessages(...texts).tracks).toMatchObject([
      { id: 'A', tmi: '365A' },
      { id: 'C', tmi: '365A' },
    ]);
  });

  it('recognizes a reissue by its TMI alone', () => {
    const text = [reissue, FIRST_PART, SECOND_PART].join('\n').replaceAll(/^\d{6} .*/gm, '');
    expect(listIds(parseMessages(text))).toBe('AC');
  });
});

describe('NAT windows', () => {
  it('puts a January window read in December in the next year', () => {
    expect(findTrack(parseMessages(NAT_MESSAGE), 'Y').validFrom).toBe('2027-01-01T01:00:00.000Z');
  });

  it('puts a December window read in January in the previous year', () => {
    const result = parseTrackText(NAT_MESSAGE, new Date('2027-01-01T02:00:00Z'));
    expect(findTrack(result, 'A').validFrom).toBe('2026-12-31T11:30:00.000Z');
  });

  it('ends a window that spans the new year in that year', () => {
    const result = parseMessages(EASTBOUND_PART.replace('JAN 01/0100Z', 'DEC 31/2300Z'));
    expect(findTrack(result, 'Y')).toMatchObject({
      validFrom: '2026-12-31T23:00:00.000Z',
      validTo: '2027-01-01T08:00:00.000Z',
    });
  });

  it.each(['', 'FEB 30/0100Z TO FEB 30/0800Z', 'JAN 01/0800Z TO JAN 01/0100Z'])(
    'rejects tracks under the window "%s"',
    (window) => {
      const result = parseMessages(EASTBOUND_PART.replace('JAN 01/0100Z TO JAN 01/0800Z', window));
      expect(result.tracks).toEqual([]);
      expect(listProblems(result)[0]).toMatch(/^NAT Y needs valid times/);
    },
  );
});
