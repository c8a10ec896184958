import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../styles/layout.js';
import { palette } from '../styles/tokens.js';
import { Footer } from './Footer.js';
import { FormScrollView } from './FormScrollView.js';
import { ScreenHeader } from './ScreenHeader.js';

/** A header, a body that scrolls if asked, and a pinned footer. A tab has no back button and sits above the tab bar. */
export function Screen({
  isTab = false,
  hasBack = !isTab,
  scrolls = false,
  isWide = false,
  footer,
  children,
  ...header
}) {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: header.title ? 0 : top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.screen, insets]}>
      {Boolean(header.title) && (
        <ScreenHeader {...header} onBack={hasBack && !header.onClose ? navigation.goBack : null} />
      )}
      <View style={styles.page}>
        {scrolls ? (
          <FormScrollView contentContainerStyle={[layout.cards, layout.readable]}>{children}</FormScrollView>
        ) : (
          <View style={[layout.grow, !isWide && layout.readable]}>{children}</View>
        )}
      </View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.card },
  page: { flex: 1, backgroundColor: palette.page },
});
