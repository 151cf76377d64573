import { readFileSync } from 'node:fs';

import { createFaaFeed, type FaaFeed } from './charts/faa/faaFeed.ts';
import type { Settings } from './settings.ts';
import { createNatFeed, createPacificFeed, type TrackFeed } from './tracks/trackFeeds.ts';
import { createHttpClient } from './upstream/httpClient.ts';
import {
  createAirportWeatherFeed,
  type AirportWeatherFeed,
} from './weather/airport/airportWeatherFeed.ts';
import { createGfsFeed, type GfsFeed } from './weather/gfs/gfsFeed.ts';

/** Everything that the server reads from outside. */
export interface Feeds {
  tracks: TrackFeed[];
  gfs: GfsFeed;
  airportWeather: AirportWeatherFeed;
  faaCharts: FaaFeed;
  /** Aborts pending requests. */
  close(): Promise<unknown>;
}

function readCertificateFile(path: string): string {
  const pem = readFileSync(path, 'utf8');
  if (pem.includes('-----BEGIN CERTIFICATE-----')) return pem;
  throw new Error(`Expected ${path} to hold certificates in PEM format`);
}

export function createFeeds(settings: Settings): Feeds {
  const options = { userAgent: settings.FEED_USER_AGENT, timeoutMs: settings.FEED_TIMEOUT_MS };
  const http = createHttpClient(options);
  const caFile = settings.PACIFIC_TRACKS_CA_FILE;
  const pacificHttp = createHttpClient({
    ...options,
    extraCertificateAuthority: caFile && readCertificateFile(caFile),
  });

  return {
    tracks: [
      createNatFeed(http, settings.NAT_TRACKS_URL),
      createPacificFeed(pacificHttp, settings.PACIFIC_TRACKS_URL),
    ],
    gfs: createGfsFeed(http, settings.GFS_URL, settings.GFS_PATH_TEMPLATES),
    airportWeather: createAirportWeatherFeed(http, settings.AVIATION_WEATHER_URL),
    faaCharts: createFaaFeed(http, settings.FAA_CHARTS_URL),
    close: () => Promise.all([http.close(), pacificHttp.close()]),
  };
}
