import { describe, expect, it } from 'vitest';

import { createPathSamples, HEATHROW_SAMPLE } from '../../../test/support/simulatorFixtures.ts';
import { computeDistanceNm, computePathDistanceNm, offsetPosition } from '../geo/index.ts';
import type { SimSample } from './sample.ts';
import { extendTrail, MAX_SEGMENT_COUNT, MAX_SEGMENT_POINT_COUNT } from './trail.ts';

function recordSegments(samples: SimSample[]) {
  return samples.reduce(extendTrail, null).segments;
}

function moveSample(sample: SimSample, distanceNm: number, elapsedS: number, changes = {}) {
  const ts = new Date(sample.ts.getTime() + elapsedS * 1000);
  return { ...sample, ...offsetPosition(sample, sample.hdgDeg, distanceNm), ts, ...changes };
}

function createOrbitSamples(sampleCount: number) {
  const samples = [HEATHROW_SAMPLE];
  for (let index = 1; index < sampleCount; index++) {
    samples.push(moveSample(samples[index - 1], 0.05, 1, { hdgDeg: (index * 6) % 360 }));
  }
  return samples;
}

const cruiseSamples = createPathSamples([HEATHROW_SAMPLE, { lat: 52, lon: -2 }], 480);
const cruiseSample = cruiseSamples.at(-1);

describe('extendTrail', () => {
  it('ends at the aircraft', () => {
    const [segment] = recordSegments(cruiseSamples);
    expect(segment.at(-1)).toEqual({ lat: cruiseSample.lat, lon: cruiseSample.lon });
  });

  it('keeps only the ends and the corner of two short straight legs', () => {
    const corner = offsetPosition(HEATHROW_SAMPLE, 90, 10);
    const path = [HEATHROW_SAMPLE, corner, offsetPosition(corner, 180, 10)];
    const [segment] = recordSegments(createPathSamples(path));
    expect(segment).toHaveLength(3);
    expect(computeDistanceNm(segment[1], corner)).toBeLessThan(0.11);
  });

  it('does not grow while parked', () => {
    const parkedSamples = Array(100).fill({ ...HEATHROW_SAMPLE, gsKt: 0 });
    expect(recordSegments(parkedSamples).flat()).toHaveLength(1);
  });

  it.each([
    ['a jump to another airport', moveSample(cruiseSample, 200, 1)],
    ['a new flight at a gate within flying range', moveSample(cruiseSample, 40, 600, { gsKt: 0 })],
    ['hours without samples', moveSample(cruiseSample, 1440, 3 * 3600)],
  ])('starts a new segment after %s', (_name, sample) => {
    const segments = recordSegments([...cruiseSamples, sample]);
    expect(segments).toEqual([
      ...recordSegments(cruiseSamples),
      [{ lat: sample.lat, lon: sample.lon }],
    ]);
  });

  it.each([
    ['a 16× simulation rate', moveSample(cruiseSample, (480 * 16) / 3600, 1)],
    ['five minutes without samples', moveSample(cruiseSample, 40, 300)],
  ])('continues the segment through %s', (_name, sample) => {
    expect(recordSegments([...cruiseSamples, sample])).toHaveLength(1);
  });

  it('crosses 180° as one short segment', () => {
    const path = [
      { lat: 45, lon: 179 },
      { lat: 45, lon: -179 },
    ];
    const segments = recordSegments(createPathSamples(path, 480));
    expect(segments.map(computePathDistanceNm)).toEqual([expect.closeTo(84.5, 0)]);
  });

  it('continues a full segment from its last point', () => {
    const [fullSegment, nextSegment] = recordSegments(createOrbitSamples(20));
    expect(fullSegment).toHaveLength(MAX_SEGMENT_POINT_COUNT);
    expect(nextSegment[0]).toBe(fullSegment.at(-1));
  });

  it('keeps only the newest segments of an endless orbit', () => {
    const samples = createOrbitSamples(5000);
    const segments = recordSegments(samples);
    expect(segments).toHaveLength(MAX_SEGMENT_COUNT);
    expect(samples.at(-1)).toMatchObject(segments.flat().at(-1));
  });

  it('keeps no points of a slewed aircraft', () => {
    const samples = Array.from({ length: 50 }, (_, index) =>
      moveSample(HEATHROW_SAMPLE, index, index, { gsKt: 0 }),
    );
    expect(recordSegments(samples).flat()).toHaveLength(1);
  });
});
