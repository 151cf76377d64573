import {
  MAX_TRACK_TEXT_LENGTH,
  parseNatFeed,
  parsePacificFeed,
  type ParsedTracks,
  type TrackSystem,
} from '@thirty-west/core/oceanic';

import type { HttpClient } from '../upstream/httpClient.ts';

export interface TrackFeed {
  system: TrackSystem;
  /** Rejects on a refusal, an error page or a changed shape, so no tracks means none published. */
  fetchTracks(now: Date): Promise<ParsedTracks>;
}

/** Reads the FAA's North Atlantic track messages. */
export function createNatFeed(http: HttpClient, url: string): TrackFeed {
  return {
    system: 'NAT',
    async fetchTracks(now) {
      const { body } = await http.request({ url, maxBytes: MAX_TRACK_TEXT_LENGTH });
      return parseNatFeed(body.toString(), now);
    },
  };
}

/** Reads the Oakland and Fukuoka NOTAMs from the US DoD's Aeronautical Information Portal. */
export function createPacificFeed(http: HttpClient, url: string): TrackFeed {
  return {
    system: 'PACOTS',
    async fetchTracks(now) {
      const { body } = await http.request({
        url,
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ type: 'PACIFIC_TRACKS' }),
        maxBytes: MAX_TRACK_TEXT_LENGTH,
      });
      return parsePacificFeed(body.toString(), now);
    },
  };
}
