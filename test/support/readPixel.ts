import sharp from 'sharp';

/** The red, green, blue and alpha of one pixel. */
export async function readPixel(png: Uint8Array, x: number, y: number) {
  return [...(await sharp(png).extract({ left: x, top: y, width: 1, height: 1 }).raw().toBuffer())];
}
