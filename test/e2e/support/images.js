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
