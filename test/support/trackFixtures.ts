import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The time at which the messages in test/fixtures/tracks are current. */
export const TRACK_FIXTURE_TIME = new Date('2026-12-31T14:00:00Z');

export function resolveTrackFixturePath(name: string) {
  return fileURLToPath(new URL(`../fixtures/tracks/${name}.txt`, import.meta.url));
}

export const NAT_MESSAGE = readFileSync(resolveTrackFixturePath('nat'), 'utf8');
export const OAKLAND_MESSAGE = readFileSync(resolveTrackFixturePath('oakland'), 'utf8');
export const FUKUOKA_MESSAGE = readFileSync(resolveTrackFixturePath('fukuoka'), 'utf8');
