import { z } from 'zod';

import { positionSchema } from '../geo/index.ts';

const MIN_FLYING_SPEED_KT = 35;

/** The ranges are wide enough for any aircraft and reject a simulator's corrupt values. */
export const aircraftStateSchema = positionSchema.extend({
  /** True altitude, which can differ from the altimeter's. */
  altFt: z.number().min(-2000).max(200_000),
  /** True heading. */
  hdgDeg: z.number().min(0).max(360),
  gsKt: z.number().min(0).max(10_000),
});
export type AircraftState = z.infer<typeof aircraftStateSchema>;

export interface SimSample extends AircraftState {
  /** From the bridge's clock, which may disagree with the phone's. */
  ts: Date;
}

/** False while parked or taxiing. */
export function isFlying({ gsKt }: AircraftState): boolean {
  return gsKt >= MIN_FLYING_SPEED_KT;
}
