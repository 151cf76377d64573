import type { Position } from '@thirty-west/core/geo';
import type { ComponentType } from 'react';

import type { Camera, Scene, Viewport } from './model';

/** Web Mercator image tiles, drawn between the basemap and the scene. */
export interface RasterOverlay {
  /** With `{z}`, `{x}` and `{y}` placeholders. */
  urlTemplate: string;
  tileSizePx: number;
  maxTileZoom: number;
  opacity: number;
  onTileError: () => void;
}

export interface MapPainterProps {
  /** The view that `scene` was built for. The painter's own camera moves ahead of it. */
  viewport: Viewport;
  /**
   * The painter moves its camera here whenever this object changes, except during a zoom gesture,
   * which follow mode would otherwise undo with each sample.
   */
  target: Camera;
  /** The height that the tab bar covers. A painter's credits stand above it, on the right. */
  bottomInset: number;
  scene: Scene;
  /** Drawn over `scene`. It can change every second without `scene` being drawn again. */
  liveScene: Scene;
  raster: RasterOverlay | null;
  /** Reports where gestures took the camera: when it comes to rest, and during a long move. */
  onCameraChange: (camera: Camera) => void;
  onDragStart: () => void;
  onPress: (position: Position) => void;
}

/** A painter whose basemap comes from a service, which may fail to load. */
export type HostedMapPainter = ComponentType<MapPainterProps & { onLoadError: () => void }>;

export const CAMERA_MOVE_DURATION_MS = 250;
