import { EARTH_RADIUS_NM, RADIANS_PER_DEGREE } from '@thirty-west/core/geo';
import { convertDistance, formatInteger, type Units } from '@thirty-west/core/units';

import { computeWorldSizePx, unprojectFromWorld, type Camera } from '@/shared/map/model';

const MAX_SCALE_WIDTH_PX = 110;

/** The longest round distance (1, 2 or 5 times a power of ten) that fits, at the view's centre. */
export function computeMapScale(camera: Camera, units: Units): { label: string; widthPx: number } {
  const parallelLengthNm =
    2 * Math.PI * EARTH_RADIUS_NM * Math.cos(unprojectFromWorld(camera).lat * RADIANS_PER_DEGREE);
  const distancePerPx = convertDistance(parallelLengthNm, units) / computeWorldSizePx(camera.zoom);
  const maxDistance = distancePerPx * MAX_SCALE_WIDTH_PX;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistance) ?? 1);
  const figure = distance < 1 ? distance.toFixed(1) : formatInteger(distance);
  return { label: `${figure} ${units.distUnit}`, widthPx: distance / distancePerPx };
}
