export { WEATHER_OFFLINE_MESSAGE } from './model/messages';
export { useAirportWeather } from './model/useAirportWeather';
export { AirportWeatherCard } from './ui/AirportWeatherCard';
