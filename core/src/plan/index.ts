export * from './flightPlan.ts';
