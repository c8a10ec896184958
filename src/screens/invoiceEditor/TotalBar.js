import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette, radius, space } from '../../styles/tokens.js';

export function TotalBar({ count, totals, onPress }) {
  const { t, money } = useWording();
  return (
    <View style={[layout.row, styles.bar]}>
      <View role="status" aria-live="polite" style={layout.grow}>
        <Text variant="hint" colour="onBar">
          {t('common.items', { count })}
        </Text>
        <Text variant="section" colour="card" figures>
          {totals ? money(totals.total) : '—'}
        </Text>
      </View>
      <Button kind="tinted" icon="receipt-outline" label={t('invoice.review')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.gap,
    padding: space.gap,
    paddingLeft: space.card,
    borderRadius: radius.sheet,
    backgroundColor: palette.bar,
  },
});
