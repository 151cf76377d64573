import { expect, test } from 'vitest';

import { createNavpointPoint } from './routePoint.ts';

test.each([
  ['50N30', 50, -30, { ident: '50N030W', kind: 'COORDINATE' }],
  ['N6111', 61, -110, { ident: '61N110W', kind: 'COORDINATE' }],
  ['LAX32', 34, -118, { ident: 'LAX32', kind: 'FIX' }],
])('the fix %s gets a name that does not read as another position', (ident, lat, lon, expected) => {
  expect(createNavpointPoint({ ident, kind: 'FIX', lat, lon })).toMatchObject(expected);
});
