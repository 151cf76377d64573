/** Lengths are in PDF points. The page is as tall as its content, so that it fills a phone. */
export const PAGE_WIDTH = 500;
export const MARGIN = 14;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_RIGHT = PAGE_WIDTH - MARGIN;

export const COLORS = {
  background: '#FFFFFF',
  foreground: '#1F2024',
  secondaryText: '#666973',
  border: '#C9CBD2',
  fill: '#F5F5F7',
  accent: '#C2186B',
  pavement: '#CFD2D8',
  unpaved: '#E4ECD9',
  unpavedRunway: '#A9C48B',
  centerline: '#C79100',
  holdingLine: '#B42318',
  taxiwaySign: '#FFD84D',
  stand: '#1D4F8A',
};

/** A band across the page. `draw` places its top edge at `top`. */
export interface PageSection {
  height: number;
  draw(document: PDFKit.PDFDocument, top: number): void;
}
