import { z } from 'zod';

/** The `{icao}` path parameter, in either case. */
export const icaoParamsSchema = z.object({
  icao: z
    .string()
    .regex(/^[A-Za-z]{4}$/, 'Expected a 4-letter ICAO code')
    .toUpperCase(),
});
