import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { StandInChart } from './catalogue.ts';

/** The size of an FAA plate, in points. */
const [WIDTH, HEIGHT] = [387, 594];
const MARGIN = 18;

/** Of the track on the second page, so that a test can tell the pages apart. */
export const SECOND_PAGE_COLOR = '#0050FF';

function drawPage(document: PDFKit.PDFDocument, chart: StandInChart, trackColor: string): void {
  const line = { width: WIDTH - 2 * MARGIN, align: 'center' } as const;
  document.addPage({ size: [WIDTH, HEIGHT], margin: 0 }).font('Helvetica-Bold', 14);
  document.text(`${chart.icao}  ${chart.title}`, MARGIN, 26, line);
  document.fontSize(34).text('SAMPLE CHART', MARGIN, 476, line);
  document.font('Helvetica', 10).text('It stands in for an FAA plate.', MARGIN, 520, line);
  document.rect(MARGIN, 48, line.width, 528).stroke();

  document.translate(WIDTH / 2, HEIGHT / 2);
  document.circle(0, 0, 150).stroke().circle(0, 0, 10).fill();
  document.polygon([-90, -96], [-82, -82], [-98, -82]).rect(50, 56, 50, 8).fill();
  document.lineWidth(2.5).path('M-90-80 L-90 0 Q-90 60-30 60 L40 60').stroke(trackColor);
}

/** A departure has two pages. */
export function drawPlate(chart: StandInChart): Promise<Buffer<ArrayBuffer>> {
  const document = new PDFDocument({ autoFirstPage: false });
  drawPage(document, chart, 'black');
  if (chart.chartCode === 'DP') drawPage(document, chart, SECOND_PAGE_COLOR);
  document.end();
  return buffer(document);
}
