import { z } from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** Decimal degrees, north and east positive. */
export type Position = z.infer<typeof positionSchema>;

/** A box that spans the antimeridian has `west` greater than `east`. */
export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}
