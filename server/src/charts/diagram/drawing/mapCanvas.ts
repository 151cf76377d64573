import type { Point, Rectangle } from '../plane.ts';
import type { LabelSpace, Placement, Size } from './labelSpace.ts';
import { drawText, measureText, type TextStyle } from './text.ts';

/** What each layer of the map draws with. */
export interface MapCanvas {
  document: PDFKit.PDFDocument;
  frame: Rectangle;
  pointsPerMetre: number;
  convertToPage(groundPoint: Point): Point;
  labelSpace: LabelSpace;
}

export interface LabelStyle extends TextStyle {
  background?: string;
}

/** Draws `text` at the first free placement. Returns false, and draws nothing, if there is none. */
export function placeLabel(
  { document, labelSpace }: MapCanvas,
  text: string,
  style: LabelStyle,
  listPlacements: (size: Size) => Placement[],
): boolean {
  const padding = style.background ? style.size * 0.5 : 0;
  const width = measureText(document, text, style) + padding;
  const height = style.size + padding / 2;
  const box = labelSpace.reserveFirstFree({ width, height }, listPlacements({ width, height }));
  if (!box) return false;

  document.save().translate(box.center.x, box.center.y);
  if (box.angleDeg) document.rotate(box.angleDeg);
  if (style.background) {
    document.roundedRect(-width / 2, -height / 2, width, height, height / 5).fill(style.background);
  }
  drawText(document, text, { x: 0, y: 0 }, { ...style, align: 'center' });
  document.restore();
  return true;
}

export function tracePolyline(document: PDFKit.PDFDocument, points: Point[]): PDFKit.PDFDocument {
  points.forEach(({ x, y }, index) =>
    index === 0 ? document.moveTo(x, y) : document.lineTo(x, y),
  );
  return document;
}
