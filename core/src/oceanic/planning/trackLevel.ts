import type { AircraftType } from '../../aircraft/index.ts';
import { FT_PER_FLIGHT_LEVEL } from '../../units/index.ts';
import type { PublishedTrack } from '../track.ts';

/**
 * The altitude nearest to `cruiseFt` that both the track and the aircraft allow; the lower one on
 * a tie. Null when every level of the track is above the ceiling.
 */
export function selectTrackCruiseFt(
  { levels }: Pick<PublishedTrack, 'levels'>,
  { ceilingFt }: Pick<AircraftType, 'ceilingFt'>,
  cruiseFt: number,
): number | null {
  if (levels.length === 0) return cruiseFt;
  const [nearestFt] = levels
    .map((level) => level * FT_PER_FLIGHT_LEVEL)
    .filter((levelFt) => levelFt <= ceilingFt)
    .sort((left, right) => Math.abs(left - cruiseFt) - Math.abs(right - cruiseFt) || left - right);
  return nearestFt ?? null;
}
