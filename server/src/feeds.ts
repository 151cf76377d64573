import type { Settings } from './settings.ts';
import { createHttpClient } from './upstream/httpClient.ts';
import {
  createAirportWeatherFeed,
  type AirportWeatherFeed,
} from './weather/airport/airportWeatherFeed.ts';

/** Everything that the server reads from outside. */
export interface Feeds {
  airportWeather: AirportWeatherFeed;
  /** Aborts pending requests. */
  close(): Promise<void>;
}

export function createFeeds(settings: Settings): Feeds {
  const options = { userAgent: settings.FEED_USER_AGENT, timeoutMs: settings.FEED_TIMEOUT_MS };
  const http = createHttpClient(options);

  return {
    airportWeather: createAirportWeatherFeed(http, settings.AVIATION_WEATHER_URL),
    close: () => http.close(),
  };
}
