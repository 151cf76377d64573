export * from './flight.ts';
export * from './navLog.ts';
