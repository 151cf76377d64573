import { useCallback, useState, type ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { RasterOverlay } from '../mapPainter';
import { clamp, computeZoom, listTiles, type Camera, type Viewport } from '../model';
import { WorldLayer } from './WorldLayer';

interface RasterLayerProps {
  raster: RasterOverlay;
  viewport: Viewport;
  liveCamera: SharedValue<Camera>;
}

const RETRY_DELAY_MS = 10_000;

function RetryingImage({
  onTileError,
  ...imageProps
}: ImageProps & Pick<RasterOverlay, 'onTileError'>): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const handleError = useCallback(() => {
    onTileError();
    setTimeout(() => setAttempt((count) => count + 1), RETRY_DELAY_MS);
  }, [onTileError]);
  return <Image key={attempt} onError={handleError} {...imageProps} />;
}

/** Tiles are laid out from a fixed origin, so that a pan leaves the loaded ones mounted. */
function TileGrid({
  raster: { urlTemplate, tileSizePx, opacity, onTileError },
  viewport,
  liveCamera,
  tileZoom,
}: RasterLayerProps & { tileZoom: number }): ReactElement {
  const columnCount = 2 ** tileZoom;
  const [origin] = useState({
    column: Math.floor(viewport.camera.x * columnCount),
    row: Math.floor(viewport.camera.y * columnCount),
  });
  const camera = {
    x: origin.column / columnCount,
    y: origin.row / columnCount,
    zoom: computeZoom(columnCount * tileSizePx),
  };

  return (
    <WorldLayer viewport={{ camera, size: { width: 0, height: 0 } }} liveCamera={liveCamera}>
      {listTiles(viewport, tileZoom).map(({ column, x, y }) => (
        <RetryingImage
          key={`${column}/${y}`}
          testID="map-raster-tile"
          source={{
            uri: urlTemplate
              .replace('{z}', `${tileZoom}`)
              .replace('{x}', `${x}`)
              .replace('{y}', `${y}`),
          }}
          onTileError={onTileError}
          style={{
            position: 'absolute',
            left: (column - origin.column) * tileSizePx,
            top: (y - origin.row) * tileSizePx,
            width: tileSizePx,
            height: tileSizePx,
            opacity,
          }}
        />
      ))}
    </WorldLayer>
  );
}

export function RasterLayer(props: RasterLayerProps): ReactElement {
  const { tileSizePx, maxTileZoom } = props.raster;
  const exactTileZoom = props.viewport.camera.zoom - computeZoom(tileSizePx);
  const tileZoom = clamp(Math.round(exactTileZoom), 0, maxTileZoom);
  return <TileGrid key={tileZoom} {...props} tileZoom={tileZoom} />;
}
