import { computeTrueCourseDeg, interpolatePosition } from '@thirty-west/core/geo';
import { createDirectPoint } from '@thirty-west/core/route';
import { describe, expect, test } from 'vitest';

import { buildChartScene, findPointAt } from '@/entities/map/model/chartScene';
import { createNavFeatureRequest, loadNavFeatures } from '@/entities/map/model/navFeatures';
import {
  addOverscan,
  createMercatorProjection,
  measureLabel,
  projectScene,
  projectToWorld,
} from '@/shared/map/model';

import { openNavDatabase } from '../../dev/node/openNavDatabase.ts';

const HEATHROW = { ident: 'EGLL', kind: 'AIRPORT', lat: 51.470748, lon: -0.459909 };
const KENNEDY = { ident: 'KJFK', kind: 'AIRPORT', lat: 40.6394, lon: -73.7793 };
const MALOT = { ident: 'MALOT', kind: 'FIX', lat: 53, lon: -15 };
const FIJI = { lat: -17.5, lon: 180 };

async function buildView(center, zoom, overrides = {}) {
  const viewport = {
    camera: { ...projectToWorld(center), zoom },
    size: { width: 390, height: 844 },
  };
  const content = {
    route: [],
    alternate: null,
    tracks: [],
    airwayLayer: 'HIGH',
    selectedPoint: null,
    ...overrides,
  };
  const request = createNavFeatureRequest(viewport, content.airwayLayer);
  const scene = buildChartScene(
    viewport,
    content,
    await loadNavFeatures(openNavDatabase(), request),
  );
  const { labels, lines } = projectScene(scene, createMercatorProjection(addOverscan(viewport)));
  return {
    viewport,
    scene,
    labels,
    texts: labels.map(({ text }) => text),
    airwayPath: lines.find(({ style }) => style.name === 'airway')?.path,
  };
}

function computeHalfExtent({ text, style, rotationDeg }) {
  const { width, height } = measureLabel(text, style);
  const angle = (Math.abs(rotationDeg) * Math.PI) / 180;
  return {
    x: (width * Math.cos(angle) + height * Math.sin(angle)) / 2,
    y: (width * Math.sin(angle) + height * Math.cos(angle)) / 2,
  };
}

function areOverlapping(first, second) {
  return ['x', 'y'].every(
    (axis) =>
      Math.abs(first.center[axis] - second.center[axis]) <
      computeHalfExtent(first)[axis] + computeHalfExtent(second)[axis],
  );
}

describe('detail', () => {
  test('an overview has only airports', async () => {
    const { scene, airwayPath } = await buildView(HEATHROW, 3);
    expect(new Set(scene.points.map(({ kind }) => kind))).toEqual(new Set(['AIRPORT']));
    expect(airwayPath).toBeUndefined();
  });

  test('airways appear before their names', async () => {
    const { labels, airwayPath } = await buildView(HEATHROW, 5);
    expect(airwayPath).toBeDefined();
    expect(labels.filter(({ style }) => style.background === 'box')).toEqual([]);
  });

  test('frequencies appear at a close zoom', async () => {
    expect((await buildView(HEATHROW, 6.5)).texts).toContain('CPT');
    expect((await buildView(HEATHROW, 7.5)).texts).toContain('CPT 114.35');
  });

  test.each([
    ['HIGH', true],
    ['LOW', false],
  ])('the %s layer names upper airways: %s', async (airwayLayer, hasUpperAirways) => {
    const { texts } = await buildView(HEATHROW, 7.5, { airwayLayer });
    expect(texts.some((text) => /^U[LN]\d/.test(text))).toBe(hasUpperAirways);
  });

  test('without the enroute layer there are navaids but no fixes or airways', async () => {
    const { scene, airwayPath } = await buildView(HEATHROW, 7, { airwayLayer: null });
    expect(new Set(scene.points.map(({ kind }) => kind))).toEqual(
      new Set(['AIRPORT', 'VOR', 'NDB']),
    );
    expect(airwayPath).toBeUndefined();
  });
});

test.each([0, 2, 4.5, 6.25, 7, 8.5])('no two labels overlap at zoom %d', async (zoom) => {
  const route = [KENNEDY, MALOT, HEATHROW].map(createDirectPoint);
  const { labels } = await buildView(HEATHROW, zoom, { route, selectedPoint: HEATHROW });
  const overlappingLabels = labels.filter((label, index) =>
    labels.slice(index + 1).some((other) => areOverlapping(label, other)),
  );
  expect(labels.length).toBeGreaterThan(10);
  expect(overlappingLabels).toEqual([]);
});

describe('at the antimeridian', () => {
  test('points on both sides are drawn', async () => {
    const { scene } = await buildView(FIJI, 6.25);
    expect(new Set(scene.points.map(({ lon }) => Math.sign(lon)))).toEqual(new Set([1, -1]));
  });

  test('no airway is drawn the long way round', async () => {
    const { airwayPath } = await buildView(FIJI, 5);
    const coordinates = airwayPath.match(/-?[\d.]+/g).map((text) => Math.abs(Number(text)));
    expect(Math.max(...coordinates)).toBeLessThan(1500);
  });
});

test('a long leg is named inside the view, along its local course', async () => {
  const route = [createDirectPoint(KENNEDY), { ...createDirectPoint(MALOT), via: 'NATV' }];
  const position = interpolatePosition(KENNEDY, MALOT, 0.2);
  const { labels } = await buildView(position, 9, { route, airwayLayer: null });
  const { rotationDeg } = labels.find(({ text }) => text === 'NATV');
  expect(Math.abs(rotationDeg + 90 - computeTrueCourseDeg(position, MALOT))).toBeLessThan(1);
});

describe('the selected point', () => {
  test('is drawn at a zoom that hides its kind', async () => {
    expect((await buildView(MALOT, 2, { selectedPoint: MALOT })).texts).toContain('MALOT');
  });

  test('is drawn once when it is also on the route and in the database', async () => {
    const route = [KENNEDY, HEATHROW].map(createDirectPoint);
    const { scene } = await buildView(HEATHROW, 7, { route, selectedPoint: HEATHROW });
    expect(scene.points.filter(({ ident }) => ident === 'EGLL')).toHaveLength(1);
  });
});

test.each([
  [0.05, 'EGLL'],
  [0.8, undefined],
])('a tap %d° west of Heathrow finds %s', async (offsetDeg, expectedIdent) => {
  const { scene, viewport } = await buildView(HEATHROW, 4.5);
  const tap = { lat: HEATHROW.lat, lon: HEATHROW.lon - offsetDeg };
  expect(findPointAt(tap, scene, viewport)?.ident).toBe(expectedIdent);
});
