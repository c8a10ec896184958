import { Image, PixelRatio, View } from 'react-native';
import { LIMITS } from '@rateleaf/core/limits.js';
import { palette } from '../styles/tokens.js';
import { useOffscreenCapture } from './useOffscreenCapture.js';
import { useServices } from './useServices.js';

const ALPHA_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];

/**
 * `pickPhoto()` resolves to the URI of an opaque gallery image, or null if cancelled. Android encodes transparent
 * pixels as black in a JPEG, so a format with an alpha channel is first composited on white, inside `captureHost`.
 */
export function useGalleryPhoto() {
  const { images } = useServices();
  const { captureHost, captureElement } = useOffscreenCapture();

  async function flattenAlphaChannel({ uri, width, height }) {
    const scale = Math.min(LIMITS.photoLongSide / Math.max(width, height), 1) / PixelRatio.get();
    const capture = await captureElement((onReady, onError) => (
      <View style={{ backgroundColor: palette.card }}>
        <Image
          source={{ uri }}
          fadeDuration={0}
          style={{ width: width * scale, height: height * scale }}
          onLoad={onReady}
          onError={() => onError(new Error('The selected image could not be decoded.'))}
        />
      </View>
    ));
    return capture.uri;
  }

  async function pickPhoto() {
    const asset = await images.pickFromGallery();
    if (!asset) return null;
    return ALPHA_MIME_TYPES.includes(asset.mimeType) && asset.width > 0 ? flattenAlphaChannel(asset) : asset.uri;
  }

  return { captureHost, pickPhoto };
}
