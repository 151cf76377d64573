import type { FlightInput } from '../../flight/index.ts';
import type { ReservePolicy } from '../../fuel/index.ts';
import type { WindForecast } from '../../wind/index.ts';
import type { ResolvedTrack } from '../track.ts';

/** A flight for which to compare the ways across an ocean. */
export interface OceanicRequest extends Pick<FlightInput, 'aircraftId' | 'airports' | 'cruiseFt'> {
  departAt: Date;
  now: Date;
  tracks: readonly ResolvedTrack[];
  /** Null means still air. */
  forecast: WindForecast | null;
  reservePolicy: ReservePolicy;
}
