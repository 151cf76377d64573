const SURFACE_BY_CODE: Partial<Record<number, string>> = {
  1: 'asphalt',
  2: 'concrete',
  3: 'grass',
  4: 'dirt',
  5: 'gravel',
  12: 'lakebed',
  13: 'water',
  14: 'snow',
};

/** Null for apt.dat's "transparent" surface, which scenery covers with a texture of its own. */
export function getSurfaceName(surfaceCode: number): string | null {
  return SURFACE_BY_CODE[surfaceCode] ?? null;
}
