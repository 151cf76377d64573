export { MapCanvas } from './MapCanvas';
export type { RasterOverlay } from './mapPainter';
export { BasemapPaths } from './svg/BasemapPaths';
export { ScenePaths } from './svg/ScenePaths';
export { SymbolIcon } from './svg/SymbolPath';
export { useMapCamera, type CameraControls } from './useMapCamera';
