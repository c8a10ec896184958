import { createHash } from 'node:crypto';
import jpeg from 'jpeg-js';

/** Returns a JPEG of deterministic noise, which compresses worse than any photo. */
export function createNoiseJpeg(width, height, seed = 0) {
  const data = createHash('shake256', { outputLength: width * height * 4 })
    .update(String(seed))
    .digest();
  return jpeg.encode({ width, height, data }, 70).data;
}

export const createPhotoUpload = (width = 200, height = 100) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: createNoiseJpeg(width, height),
});

export const readPngSize = (bytes) => ({ width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) });

/** Runs in the page. Returns the number of opaque, near-black pixels in the image at `url`. */
export async function countDarkPixels(url) {
  const bitmap = await createImageBitmap(await (await fetch(url)).blob());
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data[offset + 3] === 255 && Math.max(data[offset], data[offset + 1], data[offset + 2]) < 60) pixelCount += 1;
  }
  return pixelCount;
}
