import type { Position } from '@thirty-west/core/geo';
import { useMemo, useState } from 'react';

import {
  addOverscan,
  centerCamera,
  computeMinZoom,
  computeOffsetPx,
  computeWorldSizePx,
  createMercatorProjection,
  fitCamera,
  getFrameCenter,
  hasSameZoom,
  isBeyondOverscan,
  isInsideFrame,
  unwrapCamera,
  zoomCamera,
  type Camera,
  type Insets,
  type Size,
  type Viewport,
} from './model';

const MAX_FIT_ZOOM = 8;
/** A followed aircraft usually moves less than this in a second, which is not worth an animation. */
const MIN_MOVE_PX = 0.75;

interface CameraState {
  /** Where the camera is, or is about to arrive. */
  current: Camera;
  /** The camera of the scene. It stays behind until the scene no longer covers the view. */
  drawn: Camera;
  target: Camera;
}

/** The identity of this object changes only with the size of the view. */
export interface CameraControls {
  /** Centres `position` inside `insets`, zooming in to `minZoom` if that is closer. */
  centerOn(position: Position, insets: Insets, minZoom?: number): void;
  /** Like `centerOn`, but only if `position` is not already inside `insets`. */
  revealPosition(position: Position, insets: Insets): void;
  /** Shows all of `positions` inside whichever of `insetOptions` allows the closest view. */
  fitPositions(positions: readonly Position[], insetOptions: readonly Insets[]): void;
  zoomBy(zoomDelta: number, insets: Insets): void;
  /** Records a move that the painter has made by itself. */
  recordCamera(camera: Camera): void;
}

interface MapCamera {
  camera: Camera;
  /** The view to build the scene for. Small moves of `camera` leave it unchanged. */
  viewport: Viewport;
  target: Camera;
  controls: CameraControls;
}

function applyCamera(state: CameraState, camera: Camera, size: Size): CameraState {
  // A scene holds one copy of the world, which at the lowest zooms is narrower than its canvas.
  const isWholeWorld = computeWorldSizePx(camera.zoom) < addOverscan({ camera, size }).size.width;
  const requiresRedraw =
    isWholeWorld || !hasSameZoom(camera, state.drawn) || isBeyondOverscan(state.drawn, camera);
  return { ...state, current: camera, drawn: requiresRedraw ? camera : state.drawn };
}

function isNegligibleMove(from: Camera, to: Camera): boolean {
  const offset = computeOffsetPx(from, to);
  return hasSameZoom(from, to) && Math.hypot(offset.x, offset.y) < MIN_MOVE_PX;
}

export function useMapCamera(size: Size, initialCamera: Camera): MapCamera {
  const [{ current, drawn, target }, setState] = useState<CameraState>({
    current: initialCamera,
    drawn: initialCamera,
    target: initialCamera,
  });

  const controls = useMemo((): CameraControls => {
    const fitZoomLimits = { minZoom: computeMinZoom(size), maxZoom: MAX_FIT_ZOOM };

    function moveCamera(getCamera: (current: Camera) => Camera): void {
      setState((state) => {
        const camera = unwrapCamera(getCamera(state.current), state.current);
        if (isNegligibleMove(state.current, camera)) return state;
        return { ...applyCamera(state, camera, size), target: camera };
      });
    }

    return {
      centerOn: (position, insets, minZoom = 0) =>
        moveCamera(({ zoom }) => centerCamera(position, Math.max(zoom, minZoom), { size, insets })),
      revealPosition: (position, insets) =>
        moveCamera((camera) => {
          const point = createMercatorProjection({ camera, size }).projectPosition(position);
          const frame = { size, insets };
          return isInsideFrame(point, frame) ? camera : centerCamera(position, camera.zoom, frame);
        }),
      fitPositions: (positions, insetOptions) =>
        moveCamera(() =>
          insetOptions
            .map((insets) => fitCamera(positions, { size, insets }, fitZoomLimits))
            .reduce((closest, camera) => (camera.zoom > closest.zoom ? camera : closest)),
        ),
      zoomBy: (zoomDelta, insets) =>
        moveCamera((camera) =>
          zoomCamera({ camera, size }, zoomDelta, getFrameCenter({ size, insets })),
        ),
      recordCamera: (camera) => setState((state) => applyCamera(state, camera, size)),
    };
  }, [size]);

  const viewport = useMemo(() => ({ camera: drawn, size }), [drawn, size]);
  return { camera: current, viewport, target, controls };
}
