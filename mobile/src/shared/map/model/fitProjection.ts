import type { Position } from '@thirty-west/core/geo';

import { fitCamera } from './camera';
import type { Frame } from './geometry';
import { createMercatorProjection } from './mercatorProjection';
import { fitPolarProjection } from './polarProjection';
import type { Projection } from './projection';

const ZOOM_LIMITS = { minZoom: -2, maxZoom: 6 };
/** Beyond this latitude Mercator bends a long great circle into a tall arch. */
const POLAR_LATITUDE = 72;
/** From this zoom the content is too small for that distortion to show. */
const LOCAL_ZOOM = 2;

/** The projection that best shows all of `positions`, which must not be empty, on a fixed chart. */
export function fitProjection(positions: readonly Position[], frame: Frame): Projection {
  const camera = fitCamera(positions, frame, ZOOM_LIMITS);
  const polarPosition = positions.find(({ lat }) => Math.abs(lat) > POLAR_LATITUDE);
  return polarPosition && camera.zoom < LOCAL_ZOOM
    ? fitPolarProjection(positions, polarPosition.lat > 0 ? 'northPole' : 'southPole', frame)
    : createMercatorProjection({ camera, size: frame.size });
}
