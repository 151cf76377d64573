import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { OceanicTrack } from '@thirty-west/core/oceanic';

/** The time at which the messages in test/fixtures/tracks are current. */
export const TRACK_FIXTURE_TIME = new Date('2026-12-31T14:00:00Z');

export function resolveTrackFixturePath(name: string) {
  return fileURLToPath(new URL(`../fixtures/tracks/${name}.txt`, import.meta.url));
}

export const NAT_MESSAGE = readFileSync(resolveTrackFixturePath('nat'), 'utf8');
export const OAKLAND_MESSAGE = readFileSync(resolveTrackFixturePath('oakland'), 'utf8');
export const FUKUOKA_MESSAGE = readFileSync(resolveTrackFixturePath('fukuoka'), 'utf8');

/** An eastbound NAT track through the space-separated `fixes`, valid on the fixtures' night. */
export function createTrack(fixes: string, overrides: Partial<OceanicTrack> = {}): OceanicTrack {
  return {
    id: 'V',
    system: 'NAT',
    direction: 'EAST',
    fixes: fixes.split(' '),
    validFrom: '2027-01-01T01:00:00.000Z',
    validTo: '2027-01-01T08:00:00.000Z',
    levels: [340, 350, 360, 370, 380, 390, 400],
    tmi: '001',
    pbcs: null,
    narRoutes: [],
    feederRoutes: [],
    remarks: [],
    source: 'FEED',
    fetchedAt: TRACK_FIXTURE_TIME.toISOString(),
    ...overrides,
  };
}
