export * from './exportPlan.ts';
export * from './routeText.ts';
