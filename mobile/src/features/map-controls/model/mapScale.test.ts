import { projectToWorld } from '@/shared/map/model';

import { computeMapScale } from './mapScale';

// At zoom 5 the equator's 21,615 nm span 16,384 px, and the parallel of 60° half that distance.
test.each([
  [0, 'nm', '100 nm', 75.8],
  [60, 'nm', '50 nm', 75.8],
  [0, 'km', '200 km', 81.9],
])('at latitude %i in %s the bar reads %s', (lat, distUnit, label, widthPx) => {
  const camera = { ...projectToWorld({ lat, lon: 0 }), zoom: 5 };
  expect(computeMapScale(camera, { distUnit })).toEqual({
    label,
    widthPx: expect.closeTo(widthPx, 1),
  });
});
