/** `y` grows downward. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A view, and the margins of it that content should stay out of. */
export interface Frame {
  size: Size;
  insets: Insets;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function computeDistancePx(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function computeBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** The centre of the area inside the insets. */
export function getFrameCenter({ size, insets }: Frame): Point {
  return {
    x: (size.width + insets.left - insets.right) / 2,
    y: (size.height + insets.top - insets.bottom) / 2,
  };
}

export function isInsideFrame({ x, y }: Point, { size, insets }: Frame): boolean {
  return (
    x >= insets.left &&
    x <= size.width - insets.right &&
    y >= insets.top &&
    y <= size.height - insets.bottom
  );
}

/** The largest scale at which `bounds` fits inside the insets; Infinity for a single point. */
export function computeFitScale(bounds: Bounds, { size, insets }: Frame): number {
  return Math.min(
    Math.max(1, size.width - insets.left - insets.right) / (bounds.maxX - bounds.minX),
    Math.max(1, size.height - insets.top - insets.bottom) / (bounds.maxY - bounds.minY),
  );
}

/** Half of a 44 px touch target. */
const TAP_RADIUS_PX = 22;

/** The candidate nearest to `tap` within a fingertip of it. The first one wins a tie. */
export function findTapTarget<Candidate extends { point: Point }>(
  candidates: readonly Candidate[],
  tap: Point,
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestDistancePx = TAP_RADIUS_PX;
  for (const candidate of candidates) {
    const distancePx = computeDistancePx(candidate.point, tap);
    if (distancePx < nearestDistancePx) [nearest, nearestDistancePx] = [candidate, distancePx];
  }
  return nearest;
}

/** "12.3 45.6", for SVG path data. */
export function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}
