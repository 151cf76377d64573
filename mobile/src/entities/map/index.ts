export type { ChartTrack } from './model/trackLayer';
export { RouteChart } from './ui/RouteChart';
export { WaypointSymbol } from './ui/WaypointSymbol';
