import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { layout } from '../styles/layout.js';
import { palette, radius, space, TOUCH_TARGET } from '../styles/tokens.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

// Clears the tallest pinned footer, and a tab's button above the tab bar.
const ABOVE_FOOTER = 144;

export function showToast(message, { isError = false, onUndo = null } = {}) {
  Toast.show({
    type: 'bar',
    text1: message,
    visibilityTime: isError || onUndo ? 8000 : 3000,
    props: { isError, onUndo },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => Toast.hide();

export function ToastHost() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  const bar = ({ isVisible, text1, hide, props: { isError, onUndo } }) =>
    isVisible && (
      <View role="alert" style={[layout.row, styles.bar, isError && styles.error, !onUndo && styles.untouchable]}>
        <Text variant="secondary" colour="card" style={[layout.grow, styles.message]}>
          {text1}
        </Text>
        {onUndo && (
          <Tappable
            onPress={() => {
              hide();
              onUndo();
            }}
            style={[styles.undo, layout.centred]}
          >
            <Text variant="strong" colour="skyOnBar">
              {t('common.undo')}
            </Text>
          </Tappable>
        )}
      </View>
    );

  return (
    <Toast type="bar" config={{ bar }} position="bottom" bottomOffset={bottom + ABOVE_FOOTER} avoidKeyboard={false} />
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '90%',
    maxWidth: 480,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
    backgroundColor: palette.bar,
  },
  error: { backgroundColor: palette.red },
  untouchable: { pointerEvents: 'none' },
  message: { paddingVertical: 14 },
  undo: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
