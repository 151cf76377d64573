export * from './model/useRouteGeneration';
export * from './ui/GenerationProgress';
export * from './ui/RouteSection';
