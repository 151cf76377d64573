export * from './ui/FuelSection';
export * from './ui/NavLogSection';
export * from './ui/PlanOverview';
export * from './ui/ProfileSection';
export * from './ui/RouteTextSection';
