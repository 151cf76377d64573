export * from './model/windForecast';
