import { RADIANS_PER_DEGREE, type Position } from '@thirty-west/core/geo';
import RBush from 'rbush';

import type { Bounds, Point, Size } from './geometry';
import type { Projection } from './projection';
import type { Label, LabelStyle, Marker } from './scene';

export type LabelContent = Pick<Label, 'text' | 'style'>;

/** Places markers and labels in order of priority: each one is refused if its area is occupied. */
export interface LabelLayout {
  /** Occupies the marker's area even if it overlaps another. */
  reserveMarker(marker: Marker): void;
  /** Returns false if the marker is off the canvas or within `spacingPx` of an occupied area. */
  placeMarker(marker: Marker, spacingPx: number): boolean;
  /** Tries `directions` in order. Each is -1, 0 or 1 on each axis. */
  placeLabelBeside(marker: Marker, content: LabelContent, directions?: Point[]): Label | null;
  placeLabelAt(position: Position, content: LabelContent, rotationDeg: number): Label | null;
}

const LABEL_GAP_PX = 2;
const BOX_PADDING_PX = { x: 3, y: 1 };
const LINE_HEIGHT_EM = 1.25;
/** Upper bounds of Inter's advance widths, as neither painter can measure text in advance. */
const DEFAULT_CHARACTER_WIDTH_EM = 0.74;
const CHARACTER_WIDTHS_EM = new Map(
  Object.entries({ 'I.,/ ': 0.34, '0123456789BEFJLPRSTZ°': 0.66, M: 0.92, W: 1.02 }).flatMap(
    ([characters, widthEm]) => [...characters].map((character) => [character, widthEm] as const),
  ),
);
const DEFAULT_DIRECTIONS: Point[] = [
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: -1 },
  { x: -1, y: 1 },
];

/** The size of the label before rotation, its box included. */
export function measureLabel(text: string, style: LabelStyle): Size {
  let widthEm = 0;
  for (const character of text) {
    widthEm += CHARACTER_WIDTHS_EM.get(character) ?? DEFAULT_CHARACTER_WIDTH_EM;
  }
  const padding = style.background === 'box' ? BOX_PADDING_PX : { x: 0, y: 0 };
  return {
    width: widthEm * style.fontSizePx + 2 * padding.x,
    height: LINE_HEIGHT_EM * style.fontSizePx + 2 * padding.y,
  };
}

function createBounds({ x, y }: Point, halfWidth: number, halfHeight: number): Bounds {
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

export function createLabelLayout({ size, projectPosition }: Projection): LabelLayout {
  const occupiedAreas = new RBush<Bounds>();

  function isAvailable(bounds: Bounds): boolean {
    const isOnCanvas =
      bounds.minX >= 0 &&
      bounds.minY >= 0 &&
      bounds.maxX <= size.width &&
      bounds.maxY <= size.height;
    return isOnCanvas && !occupiedAreas.collides(bounds);
  }

  function occupyIfAvailable(bounds: Bounds): boolean {
    if (!isAvailable(bounds)) return false;
    occupiedAreas.insert(bounds);
    return true;
  }

  function reserveMarker({ position, symbol }: Marker): void {
    occupiedAreas.insert(createBounds(projectPosition(position), symbol.radiusPx, symbol.radiusPx));
  }

  return {
    reserveMarker,

    placeMarker(marker, spacingPx) {
      const clearancePx = marker.symbol.radiusPx + spacingPx;
      const bounds = createBounds(projectPosition(marker.position), clearancePx, clearancePx);
      if (!isAvailable(bounds)) return false;
      reserveMarker(marker);
      return true;
    },

    placeLabelBeside({ position, symbol }, { text, style }, directions = DEFAULT_DIRECTIONS) {
      const anchor = projectPosition(position);
      const { width, height } = measureLabel(text, style);
      const gapPx = symbol.radiusPx + LABEL_GAP_PX;
      for (const { x, y } of directions) {
        // A diagonal label already clears the symbol horizontally.
        const offset = { x: x * (gapPx + width / 2), y: y * ((x === 0 ? gapPx : 2) + height / 2) };
        const center = { x: anchor.x + offset.x, y: anchor.y + offset.y };
        if (occupyIfAvailable(createBounds(center, width / 2 + 1, height / 2 + 1))) {
          return { text, style, position, offset, rotationDeg: 0 };
        }
      }
      return null;
    },

    placeLabelAt(position, { text, style }, rotationDeg) {
      const { width, height } = measureLabel(text, style);
      const cos = Math.abs(Math.cos(rotationDeg * RADIANS_PER_DEGREE));
      const sin = Math.abs(Math.sin(rotationDeg * RADIANS_PER_DEGREE));
      const bounds = createBounds(
        projectPosition(position),
        (width * cos + height * sin) / 2 + LABEL_GAP_PX,
        (width * sin + height * cos) / 2 + LABEL_GAP_PX,
      );
      return occupyIfAvailable(bounds)
        ? { text, style, position, offset: { x: 0, y: 0 }, rotationDeg }
        : null;
    },
  };
}
