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

const OVERVIEW_SIZE_PX = 2048;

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
  const overview = renderRegion(page, page, OVERVIEW_SIZE_PX / Math.max(page.width, page.height));
  await overview.task.promise;
  container.append(overview.canvas);

  let transform = zoomIdentity;
  let shownDetail: RegionImage | null = null;
  let pendingDetail: RegionImage | null = null;
  const listImages = (): RegionImage[] =>
    [overview, shownDetail, pendingDetail].filter((image) => image !== null);

  function showDetail(detail: RegionImage): void {
    if (shownDetail) disposeImage(shownDetail);
    [shownDetail, pendingDetail] = [detail, null];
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
