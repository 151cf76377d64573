import { utc } from '@date-fns/utc';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** Reads any ISO 8601 time. One without an offset is UTC. */
export const isoTimeSchema = z
  .string()
  .transform((text): Date => parseISO(text, { in: utc }))
  .pipe(z.date('Expected an ISO 8601 time such as 2027-01-08T21:00Z'));
