import { expect, test } from 'vitest';

import { joinEndpoints } from './joinEndpoints.ts';

const createPoint = (ident, lon, via = null) => ({
  ident,
  kind: 'FIX',
  lat: 0,
  lon,
  via,
  band: null,
});
const waypoints = [createPoint('A', 1), createPoint('B', 2, 'J1'), createPoint('C', 3, 'J1')];

function formatJoinedRoute(start, end) {
  return joinEndpoints(start, waypoints, end)
    .flatMap(({ via, ident }) => [via ?? 'DCT', ident])
    .slice(1)
    .join(' ');
}

test('joins both ends by direct legs', () => {
  expect(formatJoinedRoute(createPoint('DEP', 0), createPoint('DEST', 4))).toBe(
    'DEP DCT A J1 B J1 C DCT DEST',
  );
});

test('omits a waypoint on the airfield, and the airway that began or ended there', () => {
  expect(formatJoinedRoute(createPoint('DEP', 0.999), createPoint('DEST', 3.001))).toBe(
    'DEP DCT B DCT DEST',
  );
});

test('keeps the airway when an end is itself on it', () => {
  expect(formatJoinedRoute(createPoint('A', 1), createPoint('C', 3))).toBe('A J1 B J1 C');
});
