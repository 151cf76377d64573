import type { MapState } from '@rnmapbox/maps';
import { useRef } from 'react';

import type { MapPainterProps } from '../mapPainter';
import { hasSameZoom, isBeyondOverscan, projectToWorld, unwrapCamera, type Camera } from '../model';

/** `onMapIdle` also waits for tiles, which on a slow network would hold back the scene. */
export const CAMERA_DEBOUNCE_MS = 120;

interface CameraReports {
  /** For `onCameraChanged`, which Mapbox calls on every frame of a move. */
  handleCameraChanged: (state: MapState) => void;
  /** True from the start of a zoom gesture until its camera is reported. */
  isUserZooming: () => boolean;
}

export function useCameraReports({
  viewport,
  onCameraChange,
  onDragStart,
}: MapPainterProps): CameraReports {
  /** The last camera reported since a gesture began; null once the camera rests. */
  const reportedCamera = useRef<Camera | null>(null);
  const hasGestureZoomed = useRef(false);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function handleCameraChanged({ properties: { center, zoom }, gestures }: MapState): void {
    const [lon = 0, lat = 0] = center;
    const camera = unwrapCamera({ ...projectToWorld({ lat, lon }), zoom }, viewport.camera);

    if (gestures.isGestureActive && !reportedCamera.current) {
      reportedCamera.current = viewport.camera;
      if (hasSameZoom(camera, viewport.camera)) onDragStart();
    }
    if (gestures.isGestureActive && !hasSameZoom(camera, viewport.camera)) {
      hasGestureZoomed.current = true;
    }
    if (reportedCamera.current && isBeyondOverscan(reportedCamera.current, camera)) {
      reportedCamera.current = camera;
      onCameraChange(camera);
    }

    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(() => {
      reportedCamera.current = null;
      hasGestureZoomed.current = false;
      onCameraChange(camera);
    }, CAMERA_DEBOUNCE_MS);
  }

  return { handleCameraChanged, isUserZooming: () => hasGestureZoomed.current };
}
