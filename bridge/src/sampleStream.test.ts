import { systemClock } from '@thirty-west/core/time';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import {
  HEATHROW_SAMPLE,
  HEATHROW_STATE,
  SAMPLE_TIME,
} from '../../test/support/simulatorFixtures.ts';
import { createSampleStream, REPEAT_INTERVAL_MS, SOURCE_TIMEOUT_MS } from './sampleStream.ts';

const MENU_STATE = { lat: 0.0004, lon: 0.014, altFt: 3, hdgDeg: 0, gsKt: 0 };
const SYDNEY_STATE = { ...HEATHROW_STATE, lat: -33.9, lon: 151.2 };

let samples;
let stream;

beforeEach(() => {
  vi.useFakeTimers({ now: SAMPLE_TIME });
  samples = [];
  stream = createSampleStream(systemClock, (sample) => samples.push(sample));
});

afterEach(() => {
  stream.stop();
  vi.useRealTimers();
});

it('forwards a position at once, stamped with the clock', () => {
  stream.addState('MSFS', HEATHROW_STATE);
  expect(samples).toEqual([HEATHROW_SAMPLE]);
});

it.each([
  ['a menu position', MENU_STATE],
  ['an altitude that is not finite', { ...HEATHROW_STATE, altFt: NaN }],
  ['an altitude out of range', { ...HEATHROW_STATE, altFt: 3e7 }],
])('drops %s', (_name, state) => {
  stream.addState('MSFS', state);
  vi.advanceTimersByTime(60_000);
  expect(samples).toEqual([]);
});

it('keeps an aircraft that flies over 0°N 0°E', () => {
  stream.addState('MSFS', { ...MENU_STATE, gsKt: 450 });
  expect(samples).toHaveLength(1);
});

it('repeats the last position with a new time during a pause', () => {
  stream.addState('MSFS', HEATHROW_STATE);
  stream.addState('MSFS', MENU_STATE);
  vi.advanceTimersByTime(30 * REPEAT_INTERVAL_MS);
  expect(samples).toHaveLength(31);
  expect(samples.at(-1)).toEqual({ ...HEATHROW_STATE, ts: new Date() });
});

it('repeats nothing while positions arrive each second', () => {
  for (let second = 0; second < 10; second++) {
    stream.addState('MSFS', HEATHROW_STATE);
    vi.advanceTimersByTime(1000);
  }
  expect(samples).toHaveLength(10);
});

it('stops repeating when the simulator disconnects', () => {
  stream.addState('MSFS', HEATHROW_STATE);
  stream.removeSource('MSFS');
  vi.advanceTimersByTime(60_000);
  expect(samples).toHaveLength(1);
});

it('ignores a second simulator while the first has a flight', () => {
  stream.addState('MSFS', HEATHROW_STATE);
  stream.addState('X-Plane', SYDNEY_STATE);
  stream.removeSource('X-Plane');
  expect(stream.getCurrentSample()).toEqual(HEATHROW_SAMPLE);
});

it('changes to a second simulator once the first is in its menu', () => {
  stream.addState('MSFS', HEATHROW_STATE);
  vi.advanceTimersByTime(SOURCE_TIMEOUT_MS);
  stream.addState('MSFS', MENU_STATE);
  stream.addState('X-Plane', SYDNEY_STATE);
  expect(samples.at(-1)).toMatchObject(SYDNEY_STATE);
});
