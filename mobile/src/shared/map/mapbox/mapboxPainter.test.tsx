import { latest, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/shared/services';
import { LIGHT_PALETTE } from '@/shared/theme';

import { MapCanvas } from '../MapCanvas';
import { EMPTY_SCENE, projectToWorld } from '../model';
import { createMapboxPainter } from './createMapboxPainter';
import { STYLE_LOAD_TIMEOUT_MS } from './MapboxView';
import { CAMERA_DEBOUNCE_MS } from './useCameraReports';

jest.mock('@rnmapbox/maps', () => {
  const componentNames = [
    'MapView',
    'Camera',
    'Images',
    'ShapeSource',
    'LineLayer',
    'SymbolLayer',
    'RasterSource',
    'RasterLayer',
  ];
  return {
    ...Object.fromEntries(componentNames.map((name) => [name, name])),
    Image: 'MapboxImage',
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
  };
});
jest.mock('../svg/SvgMapPainter', () => ({ SvgMapPainter: 'SvgMapPainter' }));

const TOKYO = { lat: 35.5, lon: 139.8 };
const ANCHORAGE = { lat: 61.2, lon: -150 };
const CAMERA = { ...projectToWorld({ lat: 0, lon: 90 }), zoom: 5 };
const SCENE = {
  lines: [
    {
      style: { name: 'route', color: 'accent', widthPx: 2, opacity: 1, isDashed: false },
      paths: [[TOKYO, ANCHORAGE]],
    },
  ],
  markers: [
    {
      position: TOKYO,
      symbol: {
        name: 'square',
        path: 'm-2-2h4v4h-4z',
        radiusPx: 3,
        fill: null,
        stroke: 'text',
        strokeWidthPx: 1,
      },
    },
  ],
  labels: [
    {
      text: 'RJTT',
      position: TOKYO,
      offset: { x: 20, y: -5 },
      rotationDeg: 0,
      style: { color: 'text', fontSizePx: 10, isBold: true, background: 'halo' },
    },
  ],
};
const RASTER = {
  urlTemplate: 'http://localhost/tiles/{z}/{x}/{y}',
  tileSizePx: 256,
  maxTileZoom: 10,
  opacity: 0.4,
  onTileError: () => {},
};

function renderMap(overrides = {}) {
  const setCamera = jest.fn();
  const services = { HostedMapPainter: createMapboxPainter('pk.test') };
  const props = {
    viewport: { camera: CAMERA, size: { width: 390, height: 844 } },
    target: CAMERA,
    bottomInset: 80,
    scene: SCENE,
    liveScene: EMPTY_SCENE,
    raster: RASTER,
    onCameraChange: jest.fn(),
    onDragStart: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<MapCanvas {...props} />, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    createNodeMock: () => ({ setCamera }),
  });
  return { props, setCamera };
}

function renderLoadedMap() {
  const result = renderMap();
  emitMapEvent('didFinishLoadingStyle');
  return result;
}

function listElements(type) {
  return screen.UNSAFE_queryAllByType(type);
}

function emitMapEvent(name, payload?) {
  fireEvent(screen.getByTestId('map-canvas'), name, payload);
}

function emitCameraChange({ lon, zoom = CAMERA.zoom, isGestureActive = true }) {
  emitMapEvent('cameraChanged', {
    properties: { center: [lon, 0], zoom },
    gestures: { isGestureActive },
  });
}

function getSceneFeature(layer) {
  const { features } = listElements('ShapeSource')[0].props.shape;
  return features.find(({ properties }) => properties.layer === layer);
}

/** Rewrites a rendered layer in the style specification's form. */
function convertLayer({ props: { id, filter, style } }, type, source) {
  const layer = { id, type, source, layout: {}, paint: {}, ...(filter && { filter }) };
  for (const [name, value] of Object.entries(style)) {
    const property = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    layer[property in latest[`layout_${type}`] ? 'layout' : 'paint'][property] = value;
  }
  return layer;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('setup', () => {
  test.each([undefined, ''])(
    'the token %p creates no painter and calls no native code',
    (token) => {
      expect(createMapboxPainter(token)).toBeNull();
      expect(setTelemetryEnabled).not.toHaveBeenCalled();
    },
  );

  test('disables telemetry after setting the token', () => {
    createMapboxPainter('pk.test');
    expect(setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
      setTelemetryEnabled.mock.invocationCallOrder[0],
    );
  });

  test('keeps the logo and the attribution above the tab bar', () => {
    renderLoadedMap();
    expect(screen.getByTestId('map-canvas').props).toMatchObject({
      logoPosition: { bottom: 80 },
      attributionPosition: { bottom: 80 },
    });
  });
});

describe('layers', () => {
  test('pass the MapLibre style validator', () => {
    renderLoadedMap();
    const layers = [
      ...listElements('LineLayer').map((element) => convertLayer(element, 'line', 'shapes')),
      ...listElements('SymbolLayer').map((element) => convertLayer(element, 'symbol', 'shapes')),
      ...listElements('RasterLayer').map((element) => convertLayer(element, 'raster', 'tiles')),
    ];
    const sources = {
      shapes: { type: 'geojson', data: listElements('ShapeSource')[0].props.shape },
      tiles: { type: 'raster', tiles: [RASTER.urlTemplate] },
    };
    const glyphs = 'http://localhost/{fontstack}/{range}.pbf';
    expect(layers).toHaveLength(11);
    expect(validateStyleMin({ version: 8, glyphs, sources, layers })).toEqual([]);
  });

  test('continue a line past 180°', () => {
    renderLoadedMap();
    const { geometry, properties } = getSceneFeature('solidLine');
    expect(geometry.coordinates).toEqual([
      [
        [139.8, 35.5],
        [expect.closeTo(210), 61.2],
      ],
    ]);
    expect(properties.color).toBe(LIGHT_PALETTE.accent);
  });

  test('register an image for each symbol', () => {
    renderLoadedMap();
    expect(getSceneFeature('marker').properties.imageName).toBe('square');
    expect(listElements('MapboxImage').map(({ props }) => props.name)).toEqual(['square']);
  });

  test('convert label offsets from pixels to ems', () => {
    renderLoadedMap();
    expect(getSceneFeature('boldLabel').properties.offsetEm).toEqual([2, -0.5]);
  });

  test('put the raster under the lowest scene layer, at its opacity', () => {
    renderLoadedMap();
    expect(listElements('RasterLayer')[0].props).toMatchObject({
      belowLayerID: listElements('LineLayer')[0].props.id,
      style: { rasterOpacity: 0.4 },
    });
  });
});

describe('camera and gestures', () => {
  test('a new target moves the camera', () => {
    const { props, setCamera } = renderLoadedMap();
    screen.rerender(<MapCanvas {...props} target={{ ...projectToWorld(TOKYO), zoom: 7 }} />);
    expect(setCamera).toHaveBeenCalledTimes(1);
    expect(setCamera.mock.calls[0][0]).toMatchObject({
      centerCoordinate: [expect.closeTo(139.8), expect.closeTo(35.5)],
      zoomLevel: 7,
    });
  });

  test('a tap reports its position', () => {
    const { props } = renderLoadedMap();
    emitMapEvent('press', { geometry: { coordinates: [TOKYO.lon, TOKYO.lat] } });
    expect(props.onPress).toHaveBeenCalledWith(TOKYO);
  });

  test('a short drag reports the camera once, when it rests', () => {
    const { props } = renderLoadedMap();
    emitCameraChange({ lon: 90.1 });
    emitCameraChange({ lon: 90.36 });
    act(() => jest.advanceTimersByTime(CAMERA_DEBOUNCE_MS));
    expect(props.onCameraChange.mock.calls).toEqual([
      [{ x: expect.closeTo(0.751, 6), y: 0.5, zoom: 5 }],
    ]);
  });

  test.each([
    ['a drag', { lon: 91 }, true],
    ['a pinch', { lon: 91, zoom: 5.2 }, false],
    ['an animation', { lon: 91, isGestureActive: false }, false],
  ])('only a drag is reported as one: %s', (_, change, isDrag) => {
    const { props } = renderLoadedMap();
    emitCameraChange(change);
    emitCameraChange(change);
    expect(props.onDragStart).toHaveBeenCalledTimes(isDrag ? 1 : 0);
  });
});

describe('the bundled chart', () => {
  test('takes over when the style fails to load', () => {
    renderMap();
    emitMapEvent('mapLoadingError');
    expect(listElements('SvgMapPainter')).toHaveLength(1);
  });

  test('takes over when loading the style times out', () => {
    renderMap();
    act(() => jest.advanceTimersByTime(STYLE_LOAD_TIMEOUT_MS));
    expect(listElements('SvgMapPainter')).toHaveLength(1);
  });

  test('does not take over when only a tile fails', () => {
    renderLoadedMap();
    emitMapEvent('mapLoadingError');
    act(() => jest.advanceTimersByTime(STYLE_LOAD_TIMEOUT_MS));
    expect(listElements('SvgMapPainter')).toHaveLength(0);
  });
});
