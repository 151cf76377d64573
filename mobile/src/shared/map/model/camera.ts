import type { BoundingBox, Position } from '@thirty-west/core/geo';

import {
  clamp,
  computeBounds,
  computeFitScale,
  getBoundsCenter,
  getFrameCenter,
  type Bounds,
  type Frame,
  type Point,
  type Size,
} from './geometry';
import {
  computeWorldSizePx,
  computeZoom,
  projectToWorld,
  unprojectFromWorld,
  wrapWorldDelta,
} from './mercator';

/** `x` and `y` are the world coordinates of the view's centre. `x` is continuous across 180°. */
export type Camera = { x: number; y: number; zoom: number };

export interface Viewport {
  camera: Camera;
  size: Size;
}

export const MAX_ZOOM = 10;
/** A scene extends this far beyond each edge of the view, so that a pan reveals drawn content. */
const OVERSCAN_PX = 192;
const REDRAW_DISTANCE_PX = 0.8 * OVERSCAN_PX;
/** Zooming out by more than this shrinks the drawn scene to less than the view. */
const REDRAW_ZOOM_OUT = 0.5;
const MAX_ANIMATED_ZOOM_DELTA = 1.5;
const SNAP_GRID_PX = 128;
/** A native camera reports back the zoom it was given with a rounding error. */
const ZOOM_TOLERANCE = 1e-4;

/** The view never shows more than one copy of the world. */
export function computeMinZoom(size: Size): number {
  'worklet';
  return Math.max(0, computeZoom(size.width));
}

export function hasSameZoom(first: Camera, second: Camera): boolean {
  return Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE;
}

export function panCamera(camera: Camera, deltaPx: Point): Camera {
  'worklet';
  const worldSizePx = computeWorldSizePx(camera.zoom);
  return {
    x: camera.x - deltaPx.x / worldSizePx,
    y: clamp(camera.y - deltaPx.y / worldSizePx, 0, 1),
    zoom: camera.zoom,
  };
}

/** Changes the zoom by `zoomDelta`, within its limits, keeping the content under `focus` still. */
export function zoomCamera({ camera, size }: Viewport, zoomDelta: number, focus: Point): Camera {
  'worklet';
  const zoom = clamp(camera.zoom + zoomDelta, computeMinZoom(size), MAX_ZOOM);
  const growth = 2 ** (zoom - camera.zoom) - 1;
  return panCamera(
    { x: camera.x, y: camera.y, zoom },
    { x: (size.width / 2 - focus.x) * growth, y: (size.height / 2 - focus.y) * growth },
  );
}

/** Where the world point `point` appears, relative to the centre of the view. */
export function computeOffsetPx(camera: Camera, point: Point): Point {
  'worklet';
  const worldSizePx = computeWorldSizePx(camera.zoom);
  return { x: (point.x - camera.x) * worldSizePx, y: (point.y - camera.y) * worldSizePx };
}

/** Whether `camera` is about to show an area outside the scene that was drawn for `drawnCamera`. */
export function isBeyondOverscan(drawnCamera: Camera, camera: Camera): boolean {
  'worklet';
  const offset = computeOffsetPx(camera, drawnCamera);
  return (
    Math.max(Math.abs(offset.x), Math.abs(offset.y)) > REDRAW_DISTANCE_PX ||
    drawnCamera.zoom - camera.zoom > REDRAW_ZOOM_OUT
  );
}

/** Whether a move to `target` is short enough to animate without crossing much undrawn area. */
export function isNearby({ camera, size }: Viewport, target: Camera): boolean {
  const offset = computeOffsetPx(camera, target);
  return (
    Math.abs(offset.x) <= size.width &&
    Math.abs(offset.y) <= size.height &&
    Math.abs(target.zoom - camera.zoom) <= MAX_ANIMATED_ZOOM_DELTA
  );
}

/** `camera` in the copy of the world that is nearest to `origin`. */
export function unwrapCamera(camera: Camera, origin: Camera): Camera {
  return { ...camera, x: origin.x + wrapWorldDelta(camera.x - origin.x) };
}

/** The position under `point`, which is in pixels from the top left of the view. */
export function unprojectFromView({ camera, size }: Viewport, point: Point): Position {
  return unprojectFromWorld(
    panCamera(camera, { x: size.width / 2 - point.x, y: size.height / 2 - point.y }),
  );
}

export function addOverscan({ camera, size }: Viewport): Viewport {
  return {
    camera,
    size: { width: size.width + 2 * OVERSCAN_PX, height: size.height + 2 * OVERSCAN_PX },
  };
}

/** The camera that shows `position` in the middle of the area inside the frame's insets. */
export function centerCamera(position: Position, zoom: number, frame: Frame): Camera {
  const center = getFrameCenter(frame);
  return panCamera(
    { ...projectToWorld(position), zoom },
    { x: center.x - frame.size.width / 2, y: center.y - frame.size.height / 2 },
  );
}

/** The narrowest bounds of `positions`: they leave out the widest empty range of longitude. */
function computeWorldBounds(positions: readonly Position[]): Bounds {
  const points = positions.map(projectToWorld).sort((left, right) => left.x - right.x);
  let bounds = computeBounds(points);
  let previousX = bounds.minX;
  for (const { x } of points) {
    const isNarrower = previousX + 1 - x < bounds.maxX - bounds.minX;
    if (isNarrower) bounds = { ...bounds, minX: x, maxX: previousX + 1 };
    previousX = x;
  }
  return bounds;
}

/** The closest camera that shows all of `positions`, which must not be empty. */
export function fitCamera(
  positions: readonly Position[],
  frame: Frame,
  { minZoom, maxZoom }: { minZoom: number; maxZoom: number },
): Camera {
  const bounds = computeWorldBounds(positions);
  const zoom = clamp(computeZoom(computeFitScale(bounds, frame)), minZoom, maxZoom);
  return centerCamera(unprojectFromWorld(getBoundsCenter(bounds)), zoom, frame);
}

/** In world coordinates; x is not wrapped. */
export function getViewportBounds({ camera, size }: Viewport): Bounds {
  const worldSizePx = computeWorldSizePx(camera.zoom);
  const [halfWidth, halfHeight] = [size.width / 2 / worldSizePx, size.height / 2 / worldSizePx];
  return {
    minX: camera.x - halfWidth,
    minY: camera.y - halfHeight,
    maxX: camera.x + halfWidth,
    maxY: camera.y + halfHeight,
  };
}

/** A box around `viewport`, widened to a grid so that small moves leave it unchanged. */
export function getSnappedBox(viewport: Viewport): BoundingBox {
  const cellCount = computeWorldSizePx(Math.round(viewport.camera.zoom)) / SNAP_GRID_PX;
  const roundDown = (value: number): number => Math.floor(value * cellCount) / cellCount;
  const roundUp = (value: number): number => Math.ceil(value * cellCount) / cellCount;
  const { minX, minY, maxX, maxY } = getViewportBounds(viewport);
  const { lat: north, lon: west } = unprojectFromWorld({ x: roundDown(minX), y: roundDown(minY) });
  const { lat: south, lon: east } = unprojectFromWorld({ x: roundUp(maxX), y: roundUp(maxY) });
  const spansWorld = roundUp(maxX) - roundDown(minX) >= 1;
  return spansWorld ? { north, south, west: -180, east: 180 } : { north, south, west, east };
}
