import type { AircraftType } from '../../aircraft/index.ts';
import { FT_PER_FLIGHT_LEVEL } from '../../units/index.ts';
import type { PublishedTrack } from '../track.ts';

/** The track's published levels within the aircraft's ceiling, ascending. */
export function listTrackAltitudesFt(track: PublishedTrack, aircraft: AircraftType): number[] {
  return track.levels
    .map((level) => level * FT_PER_FLIGHT_LEVEL)
    .filter((levelFt) => levelFt <= aircraft.ceilingFt);
}

/**
 * The altitude nearest to `cruiseFt` that both the track and the aircraft allow; the lower one on
 * a tie. Null when every level of the track is above the ceiling.
 */
export function selectTrackCruiseFt(
  track: PublishedTrack,
  aircraft: AircraftType,
  cruiseFt: number,
): number | null {
  if (track.levels.length === 0) return cruiseFt;
  const [nearestFt] = listTrackAltitudesFt(track, aircraft).sort(
    (left, right) => Math.abs(left - cruiseFt) - Math.abs(right - cruiseFt) || left - right,
  );
  return nearestFt ?? null;
}
