import { validateCruiseAltitude, type CruiseLimits } from '@thirty-west/core/plan';
import { parseAltitudeFt, type Units } from '@thirty-west/core/units';
import { z } from 'zod';

/** Reads a typed cruise altitude to feet and applies the plan's limits to it. */
export function createAltitudeSchema(
  limits: CruiseLimits,
  units: Units,
): z.ZodType<number, string> {
  const example = units.altUnit === 'ft' ? '6500' : '2000';
  return z
    .string()
    .transform((text) => parseAltitudeFt(text, units))
    .pipe(z.number(`Enter an altitude such as ${example}, or a level such as FL350`))
    .superRefine((cruiseFt, context) => {
      const message = validateCruiseAltitude(cruiseFt, limits, units);
      if (message) context.addIssue(message);
    });
}
