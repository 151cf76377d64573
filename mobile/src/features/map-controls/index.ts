export { DEFAULT_MAP_LAYERS, type MapLayers } from './model/mapLayers';
export { AirwayLayerButton } from './ui/AirwayLayerButton';
export { LayerChips } from './ui/LayerChips';
export { PlanPill } from './ui/PlanPill';
export { ScaleBar } from './ui/ScaleBar';
