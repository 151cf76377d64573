import { z } from 'zod';

import { ALTITUDE_UNITS, DISTANCE_UNITS, MASS_UNITS } from '../units/index.ts';

export const EXPORT_TARGETS = ['msfs2024', 'msfs2020', 'xplane'] as const;
export type ExportTarget = (typeof EXPORT_TARGETS)[number];

export const MAX_CONTINGENCY_PCT = 50;
export const MAX_RESERVE_MIN = 180;

export const settingsSchema = z.object({
  massUnit: z.enum(MASS_UNITS),
  distUnit: z.enum(DISTANCE_UNITS),
  altUnit: z.enum(ALTITUDE_UNITS),
  contingencyPct: z.number().min(0).max(MAX_CONTINGENCY_PCT),
  reserveMin: z.number().min(0).max(MAX_RESERVE_MIN),
  weatherOpacity: z.number().min(0).max(1),
  exportTarget: z.enum(EXPORT_TARGETS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  massUnit: 'kg',
  distUnit: 'nm',
  altUnit: 'ft',
  contingencyPct: 5,
  reserveMin: 30,
  weatherOpacity: 0.7,
  exportTarget: 'msfs2024',
};
