import type { ZoomTransform } from 'd3-zoom';
import type { PDFPageProxy, RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A rectangle of the rotated page, in PDF points from its top left corner. */
export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RotatedPage extends Region {
  pdfPage: PDFPageProxy;
  rotationDeg: number;
}

export interface RegionImage {
  region: Region;
  canvas: HTMLCanvasElement;
  pixelsPerPoint: number;
  task: RenderTask;
}

export function rotatePage(pdfPage: PDFPageProxy, extraRotationDeg: number): RotatedPage {
  const rotationDeg = pdfPage.rotate + extraRotationDeg;
  const { width, height } = pdfPage.getViewport({ scale: 1, rotation: rotationDeg });
  return { pdfPage, rotationDeg, x: 0, y: 0, width, height };
}

/** Starts drawing on a new canvas, which is complete when `task.promise` resolves. */
export function renderRegion(
  page: RotatedPage,
  region: Region,
  pixelsPerPoint: number,
): RegionImage {
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(region.width * pixelsPerPoint);
  canvas.height = Math.round(region.height * pixelsPerPoint);
  const viewport = page.pdfPage.getViewport({
    scale: pixelsPerPoint,
    rotation: page.rotationDeg,
    offsetX: -region.x * pixelsPerPoint,
    offsetY: -region.y * pixelsPerPoint,
  });
  return { region, canvas, pixelsPerPoint, task: page.pdfPage.render({ canvas, viewport }) };
}

export function positionImage(image: RegionImage, transform: ZoomTransform): void {
  const [left, top] = transform.apply([image.region.x, image.region.y]);
  const scale = transform.k / image.pixelsPerPoint;
  image.canvas.style.transform = `translate(${left}px, ${top}px) scale(${scale})`;
}

export function disposeImage({ task, canvas }: RegionImage): void {
  task.cancel();
  canvas.remove();
  // WebKit otherwise keeps the pixels until a garbage collection, and limits their total.
  canvas.width = 0;
}
