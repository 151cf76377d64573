export * from './routeFinder.ts';
export * from './routePoint.ts';
export * from './graph/encodeRouteGraph.ts';
export { convertToUnitVector } from './unitVector.ts';
