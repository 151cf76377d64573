import { describe, expect, it } from 'vitest';

import { createField } from '../../../../dev/feeds/gfs/createField.ts';
import { readPixel } from '../../../../test/support/readPixel.ts';
import { renderTile } from './renderTile.ts';

const createConstantField = (value) => createField(() => () => value, 90);

describe('renderTile', () => {
  it.each([
    [5, [0xf2, 0xce, 0x3d, 255]],
    [500, [0xd9, 0x30, 0x25, 255]],
    [0, [0x4c, 0xc3, 0x8a, 0]],
  ])('gives %d mm/h its colour on the scale', async (rate, expected) => {
    const png = await renderTile(
      { precipitation: createConstantField(rate) },
      { layer: 'precipitation', z: 0, x: 0, y: 0 },
    );
    expect(await readPixel(png, 100, 100)).toEqual(expected);
  });

  it('places a cloud at its Web Mercator position', async () => {
    const clouds = createField((lon) => (lat) => (lat === 60 && lon === -30 ? 100 : 0), 1);
    const png = await renderTile({ clouds }, { layer: 'clouds', z: 3, x: 3, y: 2 });
    const [, , , centerAlpha] = await readPixel(png, 85, 82);
    const [, , , outsideAlpha] = await readPixel(png, 85, 95);
    expect(centerAlpha).toBeGreaterThan(200);
    expect(outsideAlpha).toBe(0);
  });

  it.each([
    ['east', 120, 0, { x: 22, y: 18 }],
    ['north', 0, 120, { x: 18, y: 10 }],
  ])('draws the arrowhead downwind for air moving %s', async (_name, eastKt, northKt, head) => {
    const fields = {
      wind: createConstantField(0),
      windEastKt: createConstantField(eastKt),
      windNorthKt: createConstantField(northKt),
    };
    const png = await renderTile(fields, { layer: 'wind', z: 2, x: 1, y: 1 });
    const [, , , headAlpha] = await readPixel(png, head.x, head.y);
    const [, , , tailAlpha] = await readPixel(png, 32 - head.x, 32 - head.y);
    expect([headAlpha, tailAlpha]).toEqual([255, 0]);
  });
});
