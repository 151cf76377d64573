import { formatPosition } from '@thirty-west/core/geo';
import { formatInteger, METRES_PER_FT } from '@thirty-west/core/units';

import type { AirportRecord } from '../data/records.ts';
import { COLORS, CONTENT_RIGHT, MARGIN, type PageSection } from './style.ts';
import { drawText, measureText, type TextStyle } from './text.ts';

const CODE_STYLE = { size: 26, isBold: true };
const RIGHT_COLUMN_WIDTH = 112;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function formatLocation({ iata, city, countryCode }: AirportRecord): string {
  return [iata, city, countryNames.of(countryCode)].filter(Boolean).join(' · ');
}

function formatElevation({ elevationFt }: AirportRecord): string {
  return `ELEV ${formatInteger(elevationFt)} ft · ${formatInteger(elevationFt * METRES_PER_FT)} m`;
}

export function createHeaderSection(airport: AirportRecord): PageSection {
  return {
    height: 36,
    draw(document, top) {
      const nameLeft = MARGIN + measureText(document, airport.icao, CODE_STYLE) + 9;
      const maxWidth = CONTENT_RIGHT - RIGHT_COLUMN_WIDTH - nameLeft;
      const drawName = (text: string, y: number, style: TextStyle): void =>
        drawText(document, text, { x: nameLeft, y: top + y }, { ...style, maxWidth });
      const drawFact = (text: string, y: number, style: TextStyle): void =>
        drawText(document, text, { x: CONTENT_RIGHT, y: top + y }, { ...style, align: 'right' });

      drawText(document, airport.icao, { x: MARGIN, y: top + 14 }, CODE_STYLE);
      drawName(airport.name, 8.5, { size: 11, isBold: true });
      drawName(formatLocation(airport), 20.5, { size: 7.5, color: COLORS.secondaryText });
      drawFact('AIRPORT DIAGRAM', 4, { size: 8, isBold: true, color: COLORS.accent });
      drawFact(formatElevation(airport), 14.5, { size: 8, isBold: true });
      drawFact(formatPosition(airport), 24.5, { size: 6.5, color: COLORS.secondaryText });
    },
  };
}
