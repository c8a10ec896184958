import { PixelRatio } from 'react-native';
import { Text } from '../../../components/Text.js';

/** Image pixels as layout points, so that a capture at the screen's density has the same size on every phone. */
export const px = (pixels) => pixels / PixelRatio.get();

const LEADING = 1.3;

/** Draws nothing when it has no text. */
export function ImageText({ size = 24, isBold = false, style, children, ...props }) {
  if (!children) return null;
  const sized = { fontSize: px(size), lineHeight: px(Math.round(size * LEADING)) };
  return (
    <Text variant={isBold ? 'strong' : 'body'} allowFontScaling={false} style={[sized, style]} {...props}>
      {children}
    </Text>
  );
}
