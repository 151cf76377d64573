import { zoomIdentity, type ZoomTransform } from 'd3-zoom';

import {
  disposeImage,
  positionImage,
  renderRegion,
  type Region,
  type RegionImage,
  type RotatedPage,
} from './renderRegion';

/**
 * An overview of the whole page, which is all that a gesture needs, under a sharp image of the
 * part on screen. Memory use therefore does not grow with the zoom.
 */
export interface PageLayers {
  page: RotatedPage;
  position(transform: ZoomTransform): void;
  /** Redraws what is on screen at the last position. */
  sharpen(): void;
  dispose(): void;
}

/** The overview is sharp up to this multiple of the scale at which the page fits. */
const OVERVIEW_ZOOM = 1.4;

export function computeFitScale({ width, height }: RotatedPage): number {
  return Math.min(innerWidth / width, innerHeight / height);
}

function computeVisibleRegion(page: RotatedPage, transform: ZoomTransform): Region {
  const [left, top] = transform.invert([0, 0]);
  const [right, bottom] = transform.invert([innerWidth, innerHeight]);
  const [x, y] = [Math.max(left, 0), Math.max(top, 0)];
  return {
    x,
    y,
    width: Math.min(right, page.width) - x,
    height: Math.min(bottom, page.height) - y,
  };
}

/** Resolves once the overview is drawn. */
export async function createPageLayers(
  container: HTMLElement,
  page: RotatedPage,
): Promise<PageLayers> {
  // A web view has no size until it is laid out.
  const pixelsPerPoint = Math.max(computeFitScale(page) * OVERVIEW_ZOOM * devicePixelRatio, 1);
  const overview = renderRegion(page, page, pixelsPerPoint);
  await overview.task.promise;
  container.append(overview.canvas);

  let transform = zoomIdentity;
  let shownDetail: RegionImage | null = null;
  let pendingDetail: RegionImage | null = null;
  const listImages = (): RegionImage[] =>
    [overview, shownDetail, pendingDetail].filter((image) => image !== null);

  function showDetail(detail: RegionImage | null): void {
    if (shownDetail) disposeImage(shownDetail);
    [shownDetail, pendingDetail] = [detail, null];
    if (!detail) return;
    positionImage(detail, transform);
    container.append(detail.canvas);
  }

  return {
    page,
    position(nextTransform) {
      transform = nextTransform;
      for (const image of listImages()) positionImage(image, transform);
    },
    sharpen() {
      if (pendingDetail) disposeImage(pendingDetail);
      if (transform.k * devicePixelRatio <= overview.pixelsPerPoint) return showDetail(null);
      const region = computeVisibleRegion(page, transform);
      const detail = renderRegion(page, region, transform.k * devicePixelRatio);
      pendingDetail = detail;
      // It rejects when a newer image cancels it.
      detail.task.promise.then(
        () => showDetail(detail),
        () => disposeImage(detail),
      );
    },
    dispose: () => listImages().forEach(disposeImage),
  };
}
