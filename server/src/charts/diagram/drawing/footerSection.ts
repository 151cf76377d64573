import type { Airfield } from '../airfield.ts';
import { drawLegend } from './legend.ts';
import { COLORS, CONTENT_RIGHT, MARGIN, type PageSection } from './style.ts';
import { drawText } from './text.ts';

export interface DataDates {
  airports: string;
  layouts: string;
}

const LEGEND_HEIGHT = 22;
const LINE_HEIGHT = 8;

function listOmissions({ airport, runways, ground, isGroundOutdated }: Airfield): string[] {
  const omissions: string[] = [];
  if (isGroundOutdated) {
    omissions.push(
      'Taxiways and aprons are left out: the runways have changed since they were mapped.',
    );
  } else if (!ground) {
    omissions.push('No taxiways or aprons are mapped for this airport.');
  }
  if (airport.runways.length + airport.unplacedRunwayLengthsFt.length > runways.length) {
    omissions.push('Not every runway is shown: some have no known position.');
  }
  return omissions;
}

/** Names the parts that come from the older source, so that the pilot knows their age. */
function listCredits(
  { airport, runways, ground, frequencies }: Airfield,
  dates: DataDates,
): string[] {
  const olderParts = [
    runways.length > airport.runways.length && 'Runways',
    ground && 'Ground layout',
    frequencies !== airport.frequencies && 'Frequencies',
  ].filter(Boolean);
  const olderCredit = `${olderParts.join(' · ')}: FlightGear, ${dates.layouts}, © Robin A. Peel, GPL 2 or later`;
  const credit = `Airport data: OurAirports, ${dates.airports}, ODbL 1.0`;
  return olderParts.length > 0 ? [credit, olderCredit] : [credit];
}

export function createFooterSection(airfield: Airfield, dates: DataDates): PageSection {
  const credits = listCredits(airfield, dates);
  const lines = [
    ...listOmissions(airfield).map((text) => ({ text, style: { size: 6, isBold: true } })),
    ...credits.map((text) => ({ text, style: { size: 5.5, color: COLORS.secondaryText } })),
  ];
  const height = LEGEND_HEIGHT + (lines.length - 1) * LINE_HEIGHT;

  return {
    height,
    draw(document, top) {
      drawLegend(document, airfield, { x: MARGIN, y: top + 9 });
      lines.forEach(({ text, style }, index) => {
        drawText(
          document,
          text,
          { x: MARGIN, y: top + LEGEND_HEIGHT + index * LINE_HEIGHT },
          style,
        );
      });
      const anchor = { x: CONTENT_RIGHT, y: top + height };
      const style = { align: 'right', color: COLORS.accent } as const;
      drawText(
        document,
        'For simulation only',
        { ...anchor, y: anchor.y - 9 },
        { ...style, size: 9, isBold: true },
      );
      drawText(document, 'Not for real-world navigation', anchor, { ...style, size: 5.5 });
    },
  };
}
