export { useWeatherLayer } from './model/useWeatherLayer';
export { WeatherLegend } from './ui/WeatherLegend';
