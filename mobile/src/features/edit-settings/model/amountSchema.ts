import { z } from 'zod';

/** Reads a typed amount from 0 to `max`. Many keypads offer only a decimal comma. */
export function createAmountSchema(max: number): z.ZodType<number, string> {
  const message = `Enter a number from 0 to ${max}`;
  return z
    .string()
    .trim()
    .regex(/^\d+([.,]\d{1,2})?\s*(%|min)?$/i, message)
    .transform((text) => Number.parseFloat(text.replace(',', '.')))
    .pipe(z.number().max(max, message));
}
