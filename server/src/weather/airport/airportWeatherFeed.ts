import type { AirportWeather } from '@thirty-west/core/weather';

import { UpstreamError, type HttpClient } from '../../upstream/httpClient.ts';
import { decodeMetars, decodeTafs } from './decodeReports.ts';

export interface AirportWeatherFeed {
  /** Makes two requests, and returns one element for each of `icaos`, in order. */
  fetchReports(icaos: readonly string[]): Promise<AirportWeather[]>;
}

const MAX_RESPONSE_BYTES = 4_000_000;
const NO_CONTENT_STATUS = 204;

/** Reads aviationweather.gov. */
export function createAirportWeatherFeed(http: HttpClient, baseUrl: string): AirportWeatherFeed {
  async function fetchProduct<Report>(
    url: string,
    decode: (body: unknown) => Map<string, Report>,
  ): Promise<Map<string, Report>> {
    const { status, body } = await http.request({ url, maxBytes: MAX_RESPONSE_BYTES });
    if (status === NO_CONTENT_STATUS) return new Map();
    try {
      return decode(JSON.parse(body.toString()));
    } catch (cause) {
      throw new UpstreamError(`${url} did not respond with a list of reports`, { cause });
    }
  }

  return {
    async fetchReports(icaos) {
      const query = new URLSearchParams({ ids: icaos.join(','), format: 'json' });
      const [metars, tafs] = await Promise.all([
        fetchProduct(`${baseUrl}/metar?${query}`, decodeMetars),
        fetchProduct(`${baseUrl}/taf?${query}`, decodeTafs),
      ]);
      return icaos.map((icao) => ({
        icao,
        metar: metars.get(icao) ?? null,
        taf: tafs.get(icao) ?? null,
      }));
    },
  };
}
