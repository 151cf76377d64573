export { useMapLayers, type MapLayers } from './model/useMapLayers';
export { AirwayLayerButton } from './ui/AirwayLayerButton';
export { LayerChips } from './ui/LayerChips';
export { PlanPill } from './ui/PlanPill';
export { ScaleBar } from './ui/ScaleBar';
