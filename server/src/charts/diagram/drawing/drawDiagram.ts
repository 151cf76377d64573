import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { Airfield } from '../airfield.ts';
import { createFooterSection, type DataDates } from './footerSection.ts';
import { createFrequencySection } from './frequencySection.ts';
import { createHeaderSection } from './headerSection.ts';
import { createMapSection } from './mapSection.ts';
import { createRunwayTableSection } from './runwayTableSection.ts';
import { MARGIN, PAGE_WIDTH } from './style.ts';

/** Increment it when the drawing changes, so that apps offer the newer edition. */
export const DRAWING_VERSION = 1;

/** A one-page vector PDF. */
export function drawDiagram(airfield: Airfield, dates: DataDates): Promise<Buffer<ArrayBuffer>> {
  const sections = [
    createHeaderSection(airfield.airport),
    createFrequencySection(airfield.frequencies),
    createMapSection(airfield),
    createRunwayTableSection(airfield.runways),
    createFooterSection(airfield, dates),
  ];
  const pageHeight = sections.reduce((sum, { height }) => sum + height, 2 * MARGIN);
  const document = new PDFDocument({
    size: [PAGE_WIDTH, pageHeight],
    margin: 0,
    info: { Title: `${airfield.airport.icao} airport diagram`, Author: 'Thirty West' },
  });

  let top = MARGIN;
  for (const section of sections) {
    section.draw(document, top);
    top += section.height;
  }
  document.end();
  return buffer(document);
}
