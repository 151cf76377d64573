import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { StandInChart } from './catalogue.ts';

/** The size of an FAA plate, in points. */
const [WIDTH, HEIGHT] = [387, 594];
const MARGIN = 18;

function drawPage(document: PDFKit.PDFDocument, chart: StandInChart, pageNumber: number): void {
  const line = { width: WIDTH - 2 * MARGIN, align: 'center' } as const;
  document.addPage({ size: [WIDTH, HEIGHT], margin: 0 }).font('Helvetica-Bold', 14);
  document.text(`${chart.icao}  ${chart.title}`, MARGIN, 26, line);
  document.lineWidth(1).rect(MARGIN, 48, line.width, 510).stroke();
  document
    .lineWidth(0.4)
    .circle(WIDTH / 2, 250, 140)
    .stroke();

  // Each page turns the track, so that the pages can be told apart.
  document
    .save()
    .translate(WIDTH / 2, 250)
    .rotate(90 * pageNumber);
  document.lineWidth(2.5).path('M-90-80 L-90 0 Q-90 60-30 60 L40 60').stroke();
  document.polygon([-90, -96], [-82, -82], [-98, -82]).rect(50, 56, 50, 8).fill().restore();

  document.fontSize(34).text('SAMPLE CHART', MARGIN, 440, line);
  document.font('Helvetica', 10).text('It stands in for an FAA plate.', MARGIN, 484, line);
  document.text(`Page ${pageNumber}`, MARGIN, 568, line);
}

/** A departure has two pages. */
export function drawPlate(chart: StandInChart): Promise<Buffer<ArrayBuffer>> {
  const document = new PDFDocument({ autoFirstPage: false });
  drawPage(document, chart, 1);
  if (chart.chartCode === 'DP') drawPage(document, chart, 2);
  document.end();
  return buffer(document);
}
