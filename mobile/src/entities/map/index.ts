export { buildAircraftScene } from './model/aircraftScene';
export { selectChartDetail, type AirwayLayer } from './model/chartDetail';
export { findPointAt, type ChartContent } from './model/chartScene';
export { isSamePoint, type MapPoint } from './model/mapPoint';
export { describeAirport, describePoint, formatNavaidFrequency } from './model/pointText';
export type { ChartTrack } from './model/trackLayer';
export { useChartScene, type ChartSceneState } from './model/useChartScene';
export { RouteChart } from './ui/RouteChart';
export { WaypointSymbol } from './ui/WaypointSymbol';
