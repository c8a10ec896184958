import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../styles/layout.js';
import { palette, space } from '../styles/tokens.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

export function ScreenHeader({ title, subtitle, onBack, onClose, actions }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isTopLevel = !onBack && !onClose;
  return (
    <View style={[styles.header, isTopLevel && styles.topLevel, { paddingTop: top + (isTopLevel ? 12 : 4) }]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} color={palette.ink} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('common.close')} color={palette.ink} onPress={onClose} />}
      <View style={[layout.grow, styles.titles]}>
        <Text role="heading" variant={isTopLevel ? 'title' : 'section'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="hint" colour="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingBottom: 4,
    backgroundColor: palette.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  topLevel: { paddingLeft: space.gutter, paddingBottom: 8 },
  titles: { minHeight: 52, justifyContent: 'center' },
});
