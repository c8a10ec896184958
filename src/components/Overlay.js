import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../styles/tokens.js';

/**
 * What dialogs and sheets share. With `onClose`, a tap outside or Android's back button closes it.
 * Paper's Modal does not serve: on iOS its content cannot shrink to fit above the keyboard.
 */
export function Overlay({ label, onClose, placement, frame, children }) {
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose?.();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={() => onClose?.()}
      style={[styles.overlay, placement, { paddingTop: top + 20 }]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose?.()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <View role="dialog" aria-label={label} style={[styles.frame, frame]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center' },
  scrim: { backgroundColor: palette.scrim },
  frame: { width: '100%', flexShrink: 1, backgroundColor: palette.card },
});
