import type { AirwaySegment } from '../../navdata/index.ts';

/** The idents strictly between two fixes of one airway, or null unless it connects them. */
export function findAirwayPath(
  segments: readonly AirwaySegment[],
  fromIdent: string,
  toIdent: string,
): string[] | null {
  // A Map visits entries that are added during iteration, which makes this breadth-first.
  const pathByIdent = new Map<string, string[]>([[fromIdent, []]]);
  for (const [ident, path] of pathByIdent) {
    if (ident === toIdent) return path.slice(0, -1);
    for (const { from, to } of segments) {
      if (from.ident !== ident && to.ident !== ident) continue;
      const neighbor = from.ident === ident ? to.ident : from.ident;
      if (!pathByIdent.has(neighbor)) pathByIdent.set(neighbor, [...path, neighbor]);
    }
  }
  return null;
}
