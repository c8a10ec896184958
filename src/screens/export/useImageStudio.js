import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';

/**
 * `await photograph(draw)` draws `draw(onDrawn)` out of sight and captures it, one picture at a time.
 * The caller renders `studio`, under something opaque.
 */
export function useImageStudio() {
  const { images } = useServices();
  const view = useRef(null);
  const queue = useRef(Promise.resolve());
  const [sitting, setSitting] = useState({ key: 0 });

  const photograph = useStableCallback((draw) => {
    const picture = queue.current.then(async () => {
      await new Promise((onDrawn) => setSitting(({ key }) => ({ key: key + 1, subject: draw(onDrawn) })));
      // Layout is reported before the frame that shows it.
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      return images.capture(view);
    });
    queue.current = picture.catch(() => {});
    return picture;
  });

  const studio = (
    <View key={sitting.key} ref={view} aria-hidden collapsable={false} style={styles.studio}>
      {sitting.subject}
    </View>
  );
  return { studio, photograph };
}

const styles = StyleSheet.create({
  studio: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
