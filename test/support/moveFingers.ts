import type { Page } from '@playwright/test';

/** One touch gesture. Each of `steps` takes a frame and has one point for each finger. */
export async function moveFingers(
  page: Page,
  steps: { x: number; y: number }[][],
  beforeRelease?: () => Promise<void>,
) {
  const session = await page.context().newCDPSession(page);
  for (const [index, points] of steps.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
