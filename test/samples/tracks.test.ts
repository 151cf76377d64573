import { readFileSync } from 'node:fs';

import { computeLegDistancesNm } from '@thirty-west/core/geo';
import { parseNatFeed, parseTrackText } from '@thirty-west/core/oceanic';
import { rankTracksForPlan } from '@thirty-west/core/plan';
import { describe, expect, it } from 'vitest';

import { readTrackFile } from '../../dev/commands/readTrackFile.ts';
import { createOceanicInputs, createPlanningContext } from '../support/oceanicPlanning.ts';
import { resolveSamplePath } from './samplePath.ts';

// File name, clock, westbound ids, eastbound ids.
const SAMPLES = [
  ['nat-2026-10-31.json', '2026-10-31T13:50Z', 'A B C D E F', 'U V W X Y Z'],
  ['nat-2025-10-24-briefing.txt', '2025-10-23T23:02Z', 'A B C D E', 'T U V W X Y Z'],
  ['nat-2020-03-07-edited.html', '2020-03-07T16:05Z', 'A B C D E F G', 'U V W X Y Z'],
  ['nat-2016-02-10.html', '2016-02-10T15:36Z', 'A B C D E F', 'S T U V W X Y Z'],
  ['nat-05-02-truncated.txt', '2026-05-01T19:41Z', 'A B C D', ''],
  ['pacots-kzak-2026-11-03.json', '2026-11-03T19:30Z', 'A C E F H J', ''],
  ['pacots-rjjj-2026-11-04.json', '2026-11-04T11:00Z', '', '1 11 14 2 3'],
  ['pacots-2020-03-09.html', '2020-03-09T11:00Z', 'A B C E F H I J K M', '1 11 14 2 3 8'],
  ['pacots-2016-02-16.html', '2016-02-16T11:00Z', 'A C E F H J K M', '1 11 14 2 3 8'],
];

const readSample = (fileName) => readFileSync(resolveSamplePath('tracks', fileName), 'latin1');

describe.each(SAMPLES)('%s', (fileName, clock, westboundIds, eastboundIds) => {
  const readTracks = async () =>
    (await readTrackFile(resolveSamplePath('tracks', fileName), new Date(clock))).tracks;

  it.each([
    ['WEST', westboundIds],
    ['EAST', eastboundIds],
  ])('has the expected %s tracks', async (direction, expectedIds) => {
    const tracks = (await readTracks()).filter((track) => track.direction === direction);
    expect(
      tracks
        .map(({ id }) => id)
        .sort()
        .join(' '),
    ).toBe(expectedIds);
  });

  it('resolves no fix to a distant namesake', async () => {
    const legsNm = (await readTracks()).flatMap(({ points }) => computeLegDistancesNm(points));
    expect(Math.max(...legsNm)).toBeLessThan(700);
  });

  it.runIf(/-202\d-/.test(fileName))('resolves every fix', async () => {
    expect((await readTracks()).flatMap(({ unplaced }) => unplaced)).toEqual([]);
  });
});

it('parses the NAT feed identically as a feed and as pasted text', () => {
  const [fileName, clock] = SAMPLES[0];
  const body = readSample(fileName);
  expect(parseNatFeed(body, new Date(clock))).toEqual(parseTrackText(body, new Date(clock)));
});

it('parses a briefing identically in lower case, with CRLF, indentation and a heading', () => {
  const [fileName, clock] = SAMPLES[1];
  const text = readSample(fileName);
  const pastedText = `A briefing\n${text}`.toLowerCase().replaceAll('\n', '\r\n    ');
  expect(parseTrackText(pastedText, new Date(clock))).toEqual(
    parseTrackText(text, new Date(clock)),
  );
});

it.each([
  ['KJFK EGLL', SAMPLES[0], 'U V W X Y Z'],
  ['EGLL KJFK', SAMPLES[0], 'A B C D E F'],
  ['KLAX RJAA', SAMPLES[5], 'C E F J'],
  ['RJTT KSFO', SAMPLES[6], '1 14 2 3'],
  ['RJTT PHNL', SAMPLES[6], '11'],
])('ranks the tracks that serve %s', async (airportPair, [fileName, clock], expectedIds) => {
  const now = new Date(clock);
  const { tracks } = await readTrackFile(resolveSamplePath('tracks', fileName), now);
  const { trackOptions } = await rankTracksForPlan(
    await createOceanicInputs(airportPair),
    createPlanningContext(tracks, { now }),
  );
  expect(trackOptions.map(({ track }) => track.id).sort()).toEqual(expectedIds.split(' '));
});
