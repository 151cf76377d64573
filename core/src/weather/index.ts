export * from './airportWeather.ts';
export * from './colorScales.ts';
export * from './runwayWind.ts';
export * from './tiles.ts';
