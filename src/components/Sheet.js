import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../styles/layout.js';
import { radius, space } from '../styles/tokens.js';
import { Footer } from './Footer.js';
import { FormScrollView } from './FormScrollView.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

/** A panel from the bottom edge. With `holdsList` it takes the full height and leaves scrolling to its child. */
export function Sheet({ title, footer, holdsList = false, onClose, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      placement={styles.placement}
      frame={[styles.frame, holdsList && layout.grow]}
    >
      <View style={[layout.row, styles.heading]}>
        <Text role="heading" aria-level={2} variant="section" style={layout.grow}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {holdsList ? children : <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>}
      {footer && <Footer>{footer}</Footer>}
      <View style={{ height: bottom }} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end' },
  frame: { maxWidth: 560, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  heading: { paddingLeft: space.gutter, paddingRight: 8, paddingVertical: 8 },
  content: { gap: space.gap, paddingHorizontal: space.gutter, paddingTop: 2, paddingBottom: space.card },
});
