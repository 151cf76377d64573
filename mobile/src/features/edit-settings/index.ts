export * from './ui/ReserveSettings';
export * from './ui/UnitSettings';
export * from './ui/WeatherOpacitySetting';
