import { describe, expect, it } from 'vitest';

import {
  FUKUOKA_MESSAGE,
  OAKLAND_MESSAGE,
  TRACK_FIXTURE_TIME,
} from '../../../../test/support/trackFixtures.ts';
import { parseTrackText } from './parseTracks.ts';

const [TRACK_F_NOTAM] = OAKLAND_MESSAGE.split('\n\n');
const FUKUOKA_BODY = FUKUOKA_MESSAGE.slice(FUKUOKA_MESSAGE.indexOf('EASTBOUND')).trim();

const parseMessages = (...texts) => parseTrackText(texts.join('\n'), TRACK_FIXTURE_TIME);
const listProblems = ({ problems }) => problems.map(({ description }) => description);

describe('Oakland messages', () => {
  it('reads every field of a track', () => {
    expect(parseMessages(TRACK_F_NOTAM).tracks).toEqual([
      {
        id: 'F',
        system: 'PACOTS',
        direction: 'WEST',
        fixes:
          'ALCOA CEPAS 40N135W 43N145W 44N155W 44N165W 43N175W 42N180E 41N170E 40N160E EMRON'.split(
            ' ',
          ),
        validFrom: '2026-12-31T19:00:00.000Z',
        validTo: '2027-01-01T08:00:00.000Z',
        levels: [],
        tmi: null,
        pbcs: null,
        narRoutes: [],
        feederRoutes: ['KOAK BEBOP ALCOA', 'KSAN BRINY ALCOA', 'EMRON OTR7 ADNAP'],
        remarks: ['TRK G NOT AVAILABLE (WINDS)'],
      },
    ]);
  });

  it('reads a numbered track as eastbound', () => {
    expect(parseMessages(OAKLAND_MESSAGE).tracks[0]).toMatchObject({ id: '8', direction: 'EAST' });
  });

  it('keeps a track whose remark calls itself not available', () => {
    expect(parseMessages(TRACK_F_NOTAM.replace('TRK G NOT', 'TRK F NOT')).tracks).toHaveLength(1);
  });

  it('prefers the definition with the higher serial', () => {
    const amendment = TRACK_F_NOTAM.replace('190001', '190002').replace('CEPAS', 'BUTEN');
    expect(parseMessages(amendment, TRACK_F_NOTAM).tracks.map(({ fixes }) => fixes[1])).toEqual([
      'BUTEN',
    ]);
  });

  it('keeps the issues of two days', () => {
    const previousDay = TRACK_F_NOTAM.replaceAll('261231', '261230');
    expect(parseMessages(previousDay, TRACK_F_NOTAM).tracks).toHaveLength(2);
  });

  it('drops a cancelled NOTAM', () => {
    const result = parseMessages(OAKLAND_MESSAGE, 'A7003/26 NOTAMC A7001/26\nA) KZAK E) CANCELLED');
    expect(result.tracks.map(({ id }) => id)).toEqual(['8']);
  });

  it('rejects a definition that is truncated inside its points', () => {
    const result = parseMessages(TRACK_F_NOTAM.slice(0, TRACK_F_NOTAM.indexOf('41N170E')));
    expect(listProblems(result)).toEqual(['PACOTS F is cut off before its last point.']);
  });
});

describe('Fukuoka messages', () => {
  it('reads every field of a track', () => {
    expect(parseMessages(FUKUOKA_MESSAGE).tracks[0]).toMatchObject({
      id: '1',
      direction: 'EAST',
      fixes: 'ADGOR R591 AKISU 49N170E 49N180E 49N170W 49N160W 49N150W 50N140W ORNAI'.split(' '),
      validFrom: '2026-12-31T07:00:00.000Z',
      validTo: '2026-12-31T21:00:00.000Z',
      feederRoutes: [
        'KAGIS ADNAP ADGOR',
        'ACFT LDG KBFI--ORNAI SEFIX KBFI',
        'ACFT LDG CYYJ--ORNAI FOCHE CYYJ',
      ],
      remarks: ['ACFT LDG PANC--49N170W 54N160W PANC'],
    });
  });

  it('creates no track from a remark that names one', () => {
    expect(parseMessages(FUKUOKA_MESSAGE)).toMatchObject({
      tracks: [{ id: '1' }, { id: '2' }],
      problems: [],
    });
  });

  it('takes the window from a report line that wraps inside a date', () => {
    const report = `Q4100/26 - ${FUKUOKA_BODY}. 31 DEC 07:00 2026 UNTIL 31\nDEC 21:00 2026. CREATED: 30 DEC 18:00 2026`;
    expect(parseMessages(report)).toEqual(parseMessages(FUKUOKA_MESSAGE));
  });

  it('falls back to the window at 160E', () => {
    const condition = 'REQUIRED FOR ACFT CROSSING 160E\nBETWEEN 12310900UTC AND 12311200UTC,';
    const { tracks } = parseMessages(FUKUOKA_BODY.replace('TRACK 1.', `${condition}\nTRACK 1.`));
    expect(tracks[0]).toMatchObject({
      validFrom: '2026-12-31T09:00:00.000Z',
      validTo: '2026-12-31T12:00:00.000Z',
    });
  });

  it('asks for the NOTAM times when the text has no window', () => {
    expect(listProblems(parseMessages(FUKUOKA_BODY))[0]).toBe(
      'PACOTS 1 needs its NOTAM’s valid times, the B) and C) lines.',
    );
  });

  it('does not borrow the window of an Oakland NOTAM pasted above', () => {
    expect(parseMessages(TRACK_F_NOTAM, FUKUOKA_BODY).tracks.map(({ id }) => id)).toEqual(['F']);
  });

  it('drops every track of a replaced NOTAM', () => {
    const replacement = FUKUOKA_MESSAGE.replace('Q4100/26 NOTAMN', 'Q4101/26 NOTAMR Q4100/26');
    const { tracks } = parseMessages(
      replacement.slice(0, replacement.indexOf('TRACK 2.')),
      FUKUOKA_MESSAGE,
    );
    expect(tracks.map(({ id }) => id)).toEqual(['1']);
  });

  it('rejects an airway that does not lie between two named fixes', () => {
    expect(listProblems(parseMessages(FUKUOKA_MESSAGE.replace('R591 AKISU', 'R591')))).toEqual([
      'PACOTS 1 has a point that can’t be read: “R591”.',
    ]);
  });
});
