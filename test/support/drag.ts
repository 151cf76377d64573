import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;

/** Drags from the centre of `target` by `offset`, one step for each frame. */
export async function dragBy(
  target: Locator,
  offset: { x?: number; y?: number },
  pointer: 'mouse' | 'touch',
) {
  const page = target.page();
  await target.hover();
  const box = await target.boundingBox();
  const getPoint = (step: number) => ({
    x: box.x + box.width / 2 + ((offset.x ?? 0) * step) / STEP_COUNT,
    y: box.y + box.height / 2 + ((offset.y ?? 0) * step) / STEP_COUNT,
  });
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const waitForFrames = () =>
    page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );

  await (pointer === 'mouse' ? page.mouse.down() : dispatchTouch('touchStart', [getPoint(0)]));
  for (let step = 1; step <= STEP_COUNT; step++) {
    await waitForFrames();
    const point = getPoint(step);
    await (pointer === 'mouse'
      ? page.mouse.move(point.x, point.y)
      : dispatchTouch('touchMove', [point]));
  }
  await waitForFrames();
  await (pointer === 'mouse' ? page.mouse.up() : dispatchTouch('touchEnd', []));
}
