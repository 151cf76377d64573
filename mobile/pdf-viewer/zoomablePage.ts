import 'd3-transition';

import { pointer, select } from 'd3-selection';
import { zoom, zoomIdentity, zoomTransform } from 'd3-zoom';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { computeFitScale, createPageLayers, type PageLayers } from './pageLayers';
import { rotatePage } from './renderRegion';

export interface ZoomablePage {
  /** Resolves once the whole of `pdfPage` is on screen. */
  show(pdfPage: PDFPageProxy, rotationDeg: number): Promise<void>;
  zoomBy(factor: number): void;
}

/** Relative to the scale at which the whole page fits. */
const MAX_ZOOM = 16;
const DOUBLE_TAP_ZOOM = 3;
const ZOOM_DURATION_MS = 200;

export function createZoomablePage(container: HTMLElement): ZoomablePage {
  let layers: PageLayers | null = null;
  const behavior = zoom<HTMLElement, unknown>()
    .on('zoom', () => layers?.position(zoomTransform(container)))
    .on('end', () => layers?.sharpen());
  // d3-zoom calls this listener for a double tap too.
  const selection = select(container).call(behavior).on('dblclick.zoom', toggleZoom);

  function toggleZoom(event: MouseEvent | TouchEvent): void {
    const [fitScale] = behavior.scaleExtent();
    const isZoomedIn = zoomTransform(container).k > fitScale * 1.1;
    const scale = isZoomedIn ? fitScale : fitScale * DOUBLE_TAP_ZOOM;
    const point = pointer('changedTouches' in event ? event.changedTouches[0] : event, container);
    // Otherwise the browser follows a double tap with a double click.
    event.preventDefault();
    behavior.scaleTo(selection.transition().duration(ZOOM_DURATION_MS), scale, point);
  }

  function fitPage(): void {
    if (!layers || innerWidth * innerHeight === 0) return;
    const { width, height } = layers.page;
    const scale = computeFitScale(layers.page);
    const [left, top] = [(innerWidth - width * scale) / 2, (innerHeight - height * scale) / 2];
    behavior
      .scaleExtent([scale, scale * MAX_ZOOM])
      .translateExtent([
        [0, 0],
        [width, height],
      ])
      .transform(selection, zoomIdentity.translate(Math.round(left), Math.round(top)).scale(scale));
  }

  window.addEventListener('resize', fitPage);

  return {
    async show(pdfPage, rotationDeg) {
      const nextLayers = await createPageLayers(container, rotatePage(pdfPage, rotationDeg));
      layers?.dispose();
      layers = nextLayers;
      fitPage();
    },
    zoomBy: (factor) => behavior.scaleBy(selection, factor),
  };
}
