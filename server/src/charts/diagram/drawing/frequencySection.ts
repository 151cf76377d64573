import type { Frequency } from '@thirty-west/core/navdata';

import { COLORS, CONTENT_WIDTH, MARGIN, type PageSection } from './style.ts';
import { drawText } from './text.ts';

/** In the order in which a departing pilot uses them. */
const SERVICE_ORDER = [
  'ATIS',
  'ASOS',
  'AWOS',
  'UNICOM',
  'Clearance',
  'Ground',
  'Tower',
  'Departure',
  'Approach',
];
const CELL_PADDING = 5;
const VALUE_WIDTH = 35;
const LINE_HEIGHT = 9.5;

/** A strip of boxes, one for each service. It has no height if no frequency is known. */
export function createFrequencySection(frequencies: Frequency[]): PageSection {
  const services = [...new Set(frequencies.map(({ type }) => type))]
    .sort((left, right) => SERVICE_ORDER.indexOf(left) - SERVICE_ORDER.indexOf(right))
    .map((name) => ({ name, channels: frequencies.filter(({ type }) => type === name) }));
  const cellWidth = CONTENT_WIDTH / services.length;
  const columnCount = Math.floor((cellWidth - CELL_PADDING) / VALUE_WIDTH);
  const cellHeights = services.map(
    ({ channels }) => 14 + Math.ceil(channels.length / columnCount) * LINE_HEIGHT,
  );
  const height = Math.max(0, ...cellHeights);

  return {
    height,
    draw(document, top) {
      services.forEach(({ name, channels }, serviceIndex) => {
        const cellLeft = MARGIN + serviceIndex * cellWidth;
        const left = cellLeft + CELL_PADDING;
        document.lineWidth(0.8).rect(cellLeft, top, cellWidth, height);
        document.fillAndStroke(COLORS.fill, COLORS.foreground);
        const nameStyle = { size: 5.5, isBold: true, color: COLORS.secondaryText };
        drawText(document, name.toUpperCase(), { x: left, y: top + 6.5 }, nameStyle);
        channels.forEach(({ mhz }, index) => {
          const x = left + (index % columnCount) * VALUE_WIDTH;
          const y = top + 16 + Math.floor(index / columnCount) * LINE_HEIGHT;
          drawText(document, mhz.toFixed(3), { x, y }, { size: 7.5, isBold: true });
        });
      });
    },
  };
}
