import { computePathDistanceNm, listLegs, normalizeLongitude } from '@thirty-west/core/geo';
import fc from 'fast-check';

import {
  createMercatorProjection,
  fitProjection,
  getSnappedBox,
  isInsideFrame,
  listTiles,
  MAX_ZOOM,
  projectToWorld,
  sampleGreatCircles,
  unprojectFromView,
  zoomCamera,
} from '.';

const PHONE_SIZE = { width: 390, height: 844 };
const CARD_SIZE = { width: 358, height: 140 };
const PROPERTY_OPTIONS = { seed: 30, numRuns: 60 };

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -80, max: 80 }),
  lon: fc.integer({ min: -180, max: 179 }),
});

function createViewport(center, zoom) {
  return { camera: { ...projectToWorld(center), zoom }, size: PHONE_SIZE };
}

function createCardFrame(inset) {
  return { size: CARD_SIZE, insets: { top: inset, right: inset, bottom: inset, left: inset } };
}

test('zooming keeps the position under the focus', () => {
  const viewport = createViewport({ lat: 51, lon: 0 }, 5);
  const focus = { x: 40, y: 700 };
  const { lat, lon } = unprojectFromView(viewport, focus);
  const zoomedViewport = { ...viewport, camera: zoomCamera(viewport, 1.3, focus) };
  expect(unprojectFromView(zoomedViewport, focus)).toEqual({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
});

test.each([
  [20, MAX_ZOOM],
  [-20, 0],
])('a zoom change of %i stops at %i', (zoomDelta, expectedZoom) => {
  const viewport = createViewport({ lat: 51, lon: 0 }, 5);
  expect(zoomCamera(viewport, zoomDelta, { x: 0, y: 0 }).zoom).toBe(expectedZoom);
});

test('a fitted chart shows the whole of any great circle', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (from, to) => {
      const path = sampleGreatCircles([from, to], 5);
      const { projectPosition } = fitProjection(path, createCardFrame(20));
      return path.every((position) =>
        isInsideFrame(projectPosition(position), createCardFrame(19)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a route over the pole is a straight line from left to right', () => {
  const path = sampleGreatCircles([
    { lat: 40, lon: -74 },
    { lat: 22, lon: 106 },
  ]);
  const points = path.map(fitProjection(path, createCardFrame(20)).projectPosition);
  expect(points[0].x).toBeCloseTo(20);
  expect(points.at(-1).x).toBeCloseTo(338);
  expect(points.every(({ y }) => Math.abs(y - 70) < 0.5)).toBe(true);
});

test('sampling keeps to the great circle in steps of at most maxStepDeg', () => {
  const ends = [
    { lat: 35.5, lon: 139.8 },
    { lat: 37.6, lon: -122.4 },
  ];
  const path = sampleGreatCircles(ends, 2);
  expect(computePathDistanceNm(path)).toBeCloseTo(computePathDistanceNm(ends));
  expect(
    listLegs(path).every(([from, to]) => Math.abs(normalizeLongitude(to.lon - from.lon)) <= 2),
  ).toBe(true);
});

describe.each([180, -180, 540])('with the camera at longitude %i', (lon) => {
  const viewport = createViewport({ lat: 0, lon }, 5);

  test('a line across the antimeridian takes the short way', () => {
    const line = [
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ];
    expect(createMercatorProjection(viewport).formatPath(line)).toBe('M149.5 422L240.5 422');
  });

  test('the query box spans the antimeridian', () => {
    expect(getSnappedBox(viewport)).toMatchObject({ west: 174.375, east: -174.375 });
  });

  test('tile columns wrap', () => {
    expect(new Set(listTiles(viewport, 6).map(({ x }) => x))).toEqual(new Set([63, 0]));
  });
});
