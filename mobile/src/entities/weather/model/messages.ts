export const WEATHER_OFFLINE_MESSAGE = 'Weather unavailable offline';
