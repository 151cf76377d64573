import { formatInteger } from '@thirty-west/core/units';

import type { RunwayEnd, RunwayRecord } from '../data/records.ts';
import { formatDimensions, formatHeading } from './runwayFacts.ts';
import { COLORS, CONTENT_RIGHT, CONTENT_WIDTH, MARGIN, type PageSection } from './style.ts';
import { drawText } from './text.ts';

interface Column {
  title: string;
  formatCell(runway: RunwayRecord): string;
}

const ROW_HEIGHT = 12;
const CELL_PADDING = 5;
const NO_VALUE = '–';

function formatBothEnds(
  formatEnd: (end: RunwayEnd, farEnd: RunwayEnd) => string,
): Column['formatCell'] {
  return ({ ends: [first, second] }) => `${formatEnd(first, second)} / ${formatEnd(second, first)}`;
}

function formatFeet(valueFt: number | null): string {
  return valueFt === null ? NO_VALUE : formatInteger(valueFt);
}

const COLUMNS: Column[] = [
  { title: 'RUNWAY', formatCell: formatBothEnds(({ ident }) => ident) },
  { title: 'HEADING (MAG)', formatCell: formatBothEnds(formatHeading) },
  { title: 'SIZE', formatCell: (runway) => formatDimensions(runway, 'ft') },
  { title: 'SIZE (METRIC)', formatCell: (runway) => formatDimensions(runway, 'm') },
  {
    title: 'DISPLACED (FT)',
    formatCell: formatBothEnds((end) => formatFeet(end.displacedThresholdFt || null)),
  },
  { title: 'ELEVATION (FT)', formatCell: formatBothEnds((end) => formatFeet(end.elevationFt)) },
  {
    title: 'SURFACE',
    formatCell: ({ surface }) => surface?.replace(/^./, (first) => first.toUpperCase()) ?? NO_VALUE,
  },
];

export function createRunwayTableSection(runways: RunwayRecord[]): PageSection {
  const rows = runways.toSorted((left, right) =>
    left.ends[0].ident.localeCompare(right.ends[0].ident),
  );
  const height = (rows.length + 1) * ROW_HEIGHT;
  const columnWidth = CONTENT_WIDTH / COLUMNS.length;

  return {
    height,
    draw(document, top) {
      const getRowTop = (rowIndex: number): number => top + (rowIndex + 1) * ROW_HEIGHT;
      document.rect(MARGIN, top, CONTENT_WIDTH, ROW_HEIGHT).fill(COLORS.fill).lineWidth(0.3);
      for (const y of [...rows.keys()].map(getRowTop)) {
        document.moveTo(MARGIN, y).lineTo(CONTENT_RIGHT, y).stroke(COLORS.border);
      }
      document.lineWidth(0.8).rect(MARGIN, top, CONTENT_WIDTH, height).stroke(COLORS.foreground);

      COLUMNS.forEach(({ title, formatCell }, columnIndex) => {
        const x = MARGIN + columnIndex * columnWidth + CELL_PADDING;
        const titleStyle = { size: 5.5, isBold: true, color: COLORS.secondaryText };
        const style = { size: 7, isBold: columnIndex === 0, maxWidth: columnWidth - CELL_PADDING };
        drawText(document, title, { x, y: top + ROW_HEIGHT / 2 }, titleStyle);
        rows.forEach((runway, rowIndex) => {
          const y = getRowTop(rowIndex) + ROW_HEIGHT / 2;
          drawText(document, formatCell(runway), { x, y }, style);
        });
      });
    },
  };
}
