import {
  Camera as MapboxCamera,
  MapView,
  RasterLayer,
  RasterSource,
  type CameraStop,
  type MapState,
} from '@rnmapbox/maps';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';

import { SPACING } from '@/shared/theme';

import { CAMERA_MOVE_DURATION_MS, type HostedMapPainter } from '../mapPainter';
import {
  computeMinZoom,
  isBeyondOverscan,
  MAX_ZOOM,
  projectToWorld,
  unprojectFromWorld,
  unwrapCamera,
  type Camera,
} from '../model';
import { useTargetChange } from '../useTargetChange';
import { SceneLayers } from './SceneLayers';

export const STYLE_LOAD_TIMEOUT_MS = 8_000;
/** `onMapIdle` also waits for tiles, which on a slow network would hold back the scene. */
export const CAMERA_DEBOUNCE_MS = 120;
const LOWEST_SCENE_LAYER_ID = 'scene-dashedLine';
const LOGO_WIDTH_PX = 88;

type MapboxViewProps = ComponentProps<HostedMapPainter> & { styleUrl: string };

function createCameraStop(camera: Camera): CameraStop {
  const { lat, lon } = unprojectFromWorld(camera);
  return { centerCoordinate: [lon, lat], zoomLevel: camera.zoom };
}

export function MapboxView(props: MapboxViewProps): ReactElement {
  const { styleUrl, viewport, target, insets, scene, liveScene, raster } = props;
  const { onCameraChange, onDragStart, onPress, onLoadError } = props;
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [initialStop] = useState(() => createCameraStop(viewport.camera));
  const cameraRef = useRef<MapboxCamera>(null);
  const previousZoom = useRef(viewport.camera.zoom);
  const cameraTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const reportTimeout = useEffectEvent(onLoadError);
  useEffect(() => {
    if (isStyleLoaded) return;
    const timer = setTimeout(() => reportTimeout(), STYLE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStyleLoaded]);

  useTargetChange(target, () => {
    cameraRef.current?.setCamera({
      ...createCameraStop(target),
      animationMode: 'easeTo',
      animationDuration: CAMERA_MOVE_DURATION_MS,
    });
  });

  function handleCameraChanged({ properties: { center, zoom }, gestures }: MapState): void {
    const [lon = 0, lat = 0] = center;
    const camera = unwrapCamera({ ...projectToWorld({ lat, lon }), zoom }, viewport.camera);
    if (gestures.isGestureActive && zoom === previousZoom.current) onDragStart();
    previousZoom.current = zoom;
    if (gestures.isGestureActive && isBeyondOverscan(viewport.camera, camera))
      onCameraChange(camera);
    clearTimeout(cameraTimer.current);
    cameraTimer.current = setTimeout(() => onCameraChange(camera), CAMERA_DEBOUNCE_MS);
  }

  return (
    <MapView
      testID="map-canvas"
      accessibilityLabel="Map"
      style={{ flex: 1 }}
      styleURL={styleUrl}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: SPACING.lg, bottom: insets.bottom }}
      attributionPosition={{ left: SPACING.lg + LOGO_WIDTH_PX, bottom: insets.bottom }}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      // Once the style has loaded, an error is about one tile, and the map carries on without it.
      onMapLoadingError={() => (isStyleLoaded ? raster?.onTileError() : onLoadError())}
      onCameraChanged={handleCameraChanged}
      onPress={({
        geometry: {
          coordinates: [lon = 0, lat = 0],
        },
      }) => onPress({ lat, lon })}
    >
      <MapboxCamera
        ref={cameraRef}
        defaultSettings={initialStop}
        minZoomLevel={computeMinZoom(viewport.size)}
        maxZoomLevel={MAX_ZOOM}
      />
      {isStyleLoaded && <SceneLayers sourceId="scene" scene={scene} />}
      {isStyleLoaded && <SceneLayers sourceId="live" scene={liveScene} />}
      {isStyleLoaded && raster && (
        <RasterSource
          key={raster.urlTemplate}
          id="raster"
          tileUrlTemplates={[raster.urlTemplate]}
          tileSize={raster.tileSizePx}
          maxZoomLevel={raster.maxTileZoom}
        >
          <RasterLayer
            id="raster"
            belowLayerID={LOWEST_SCENE_LAYER_ID}
            style={{ rasterOpacity: raster.opacity }}
          />
        </RasterSource>
      )}
    </MapView>
  );
}
