import { LIMITS } from '@rateleaf/core/limits.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

async function sha256(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function saveJpeg(uri, longSide, options) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const isTooLarge = Math.max(width, height) > longSide;
  const image = isTooLarge
    ? await context.resize(width >= height ? { width: longSide } : { height: longSide }).renderAsync()
    : original;
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, ...options });
  } finally {
    // The collector does not see the bitmaps' size, and an export makes a thousand of them.
    for (const held of new Set([context, original, image])) held.release();
  }
}

export const createImages = (localFiles) => ({
  /** Resolves to the selected image's `{uri, width, height, mimeType}`, or null if cancelled. */
  async pickFromGallery() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0] ?? null;
  },

  async toStoredPhoto(uri) {
    const bytes = await localFiles.take((await saveJpeg(uri, LIMITS.photoLongSide)).uri);
    return { hash: await sha256(bytes), bytes };
  },

  async toDataUri(uri, longSide) {
    const saved = await saveJpeg(uri, longSide, { base64: true });
    await localFiles.take(saved.uri);
    return `data:image/jpeg;base64,${saved.base64}`;
  },

  /** A view as PNG bytes, at the screen's pixel density. */
  async capture(view) {
    const { captureRef } = await import('react-native-view-shot');
    // Without useRenderInContext, iOS can return a large view blank.
    const base64 = await captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });
    return {
      uri: `data:image/png;base64,${base64}`,
      bytes: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
    };
  },
});
