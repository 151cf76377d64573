import type { Airfield } from '../airfield.ts';
import { isUnpaved } from '../data/records.ts';
import type { Point } from '../plane.ts';
import { drawDisplacedThreshold } from './runwayLayer.ts';
import { COLORS } from './style.ts';
import { drawText, measureText } from './text.ts';

interface LegendEntry {
  title: string;
  isShown(airfield: Airfield): boolean;
  /** Centred on the origin, within `SYMBOL_WIDTH`. */
  drawSymbol(document: PDFKit.PDFDocument): unknown;
}

const SYMBOL_WIDTH = 12;
const SYMBOL_HEIGHT = 5;
const TITLE_STYLE = { size: 6 };

function drawSwatch(document: PDFKit.PDFDocument, color: string): PDFKit.PDFDocument {
  return document
    .rect(-SYMBOL_WIDTH / 2, -SYMBOL_HEIGHT / 2, SYMBOL_WIDTH, SYMBOL_HEIGHT)
    .fill(color);
}

const ENTRIES: LegendEntry[] = [
  {
    title: 'Runway',
    isShown: ({ runways }) => runways.some(({ surface }) => !isUnpaved(surface)),
    drawSymbol: (document) => drawSwatch(document, COLORS.foreground),
  },
  {
    title: 'Unpaved runway',
    isShown: ({ runways }) => runways.some(({ surface }) => isUnpaved(surface)),
    drawSymbol: (document) => drawSwatch(document, COLORS.unpavedRunway),
  },
  {
    title: 'Displaced threshold',
    isShown: ({ runways }) =>
      runways.some(({ ends }) => ends.some((end) => end.displacedThresholdFt > 0)),
    drawSymbol: (document) => {
      drawSwatch(document, COLORS.foreground).lineWidth(0.7);
      const [origin, right] = [
        { x: -SYMBOL_WIDTH / 2, y: 0 },
        { x: 0, y: 0 },
      ];
      drawDisplacedThreshold(document, [origin, right], SYMBOL_WIDTH * 0.6, SYMBOL_HEIGHT);
    },
  },
  {
    title: 'Taxiway or apron',
    isShown: ({ ground }) => Boolean(ground?.pavedAreas.length),
    drawSymbol: (document) => drawSwatch(document, COLORS.pavement),
  },
  {
    title: 'Holding position',
    isShown: ({ ground }) => Boolean(ground?.holdingLines),
    drawSymbol: (document) =>
      drawSwatch(document, COLORS.pavement)
        .rect(-0.5, -SYMBOL_HEIGHT / 2, 1, SYMBOL_HEIGHT)
        .fill(COLORS.holdingLine),
  },
  {
    title: 'Stand',
    isShown: ({ ground }) => Boolean(ground?.stands.length),
    drawSymbol: (document) =>
      drawSwatch(document, COLORS.pavement).circle(0, 0, 1.1).fill(COLORS.stand),
  },
];

/** One line that explains the symbols which this airfield uses. */
export function drawLegend(document: PDFKit.PDFDocument, airfield: Airfield, start: Point): void {
  let { x } = start;
  for (const { title, drawSymbol } of ENTRIES.filter((entry) => entry.isShown(airfield))) {
    drawSymbol(document.save().translate(x + SYMBOL_WIDTH / 2, start.y));
    document.restore();
    x += SYMBOL_WIDTH + 3;
    drawText(document, title, { x, y: start.y }, TITLE_STYLE);
    x += measureText(document, title, TITLE_STYLE) + 10;
  }
}
