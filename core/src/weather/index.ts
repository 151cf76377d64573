export * from './airportWeather.ts';
export * from './colorScales.ts';
export * from './tiles.ts';
