import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from './useServices.js';
import { useStableCallback } from './useStableCallback.js';

// Layout events fire before the frame is painted.
const waitForPaint = () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));

/**
 * `captureElement(renderElement)` mounts `renderElement(onReady, onError)` offscreen and resolves to its PNG.
 * Captures run one at a time. The caller must render `captureHost`.
 */
export function useOffscreenCapture() {
  const { images } = useServices();
  const viewRef = useRef(null);
  const queueTail = useRef(Promise.resolve());
  const [content, setContent] = useState({ key: 0 });

  const captureElement = useStableCallback((renderElement) => {
    const capture = queueTail.current.then(async () => {
      await new Promise((onReady, onError) => {
        setContent(({ key }) => ({ key: key + 1, element: renderElement(onReady, onError) }));
      });
      await waitForPaint();
      return images.capture(viewRef);
    });
    queueTail.current = capture.catch(() => {});
    return capture;
  });

  const captureHost = (
    <View aria-hidden collapsable={false} style={styles.clip}>
      <View key={content.key} ref={viewRef} collapsable={false} style={styles.content}>
        {content.element}
      </View>
    </View>
  );
  return { captureHost, captureElement };
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
  content: { position: 'absolute', top: 1, left: 1 },
});
