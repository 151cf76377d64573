export * from './fuelResult.ts';
export * from './tripFuel.ts';
