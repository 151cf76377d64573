/** A message is malformed, or uses a part of GRIB2 that the decoder does not implement. */
export class GribError extends Error {
  override readonly name = 'GribError';
}

export function assertGribValue(name: string, actual: unknown, expected: unknown): void {
  if (actual !== expected) throw new GribError(`Expected ${name} ${expected}, got ${actual}`);
}
