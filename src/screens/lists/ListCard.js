import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ColourDot } from '../../components/ColourDot.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { listName } from '../../hooks/useChooseList.js';
import { useWording } from '../../hooks/useWording.js';
import { selectCategories } from '../../store/catalogueSlice.js';
import { layout } from '../../styles/layout.js';
import { palette, space } from '../../styles/tokens.js';

const MOST_DOTS = 10;

export function ListCard({ list, onPress, onMenu }) {
  const { t, instant } = useWording();
  const categories = useSelector((state) => selectCategories(state, list.id));
  const name = listName(list, t);
  const note = list.name ? list.note : t('lists.recoveredNote');
  return (
    <View>
      {/* It darkens when pressed: fading would show the swipe actions behind it. */}
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [layout.card, styles.card, pressed && styles.pressed]}
      >
        <Text variant="section" style={styles.besideMenu}>
          {name}
        </Text>
        {Boolean(note) && (
          <Text variant="secondary" colour="slate" numberOfLines={2} style={styles.besideMenu}>
            {note}
          </Text>
        )}
        <Text variant="hint" colour="muted">
          {t('lists.updated', { time: instant(list.changedAt) })}
        </Text>
        <View style={layout.cardFoot}>
          <Text variant="strong" style={layout.grow}>
            {t('common.items', { count: list.itemCount })}
          </Text>
          {categories.slice(0, MOST_DOTS).map(({ id, colour }) => (
            <ColourDot key={id} colour={colour} />
          ))}
        </View>
      </Pressable>
      <View style={styles.menu}>
        <IconButton icon="ellipsis-vertical" label={t('common.optionsFor', { name })} onPress={onMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: space.card },
  pressed: { backgroundColor: palette.fill },
  besideMenu: { marginRight: 32 },
  menu: { position: 'absolute', top: 4, right: 0 },
});
