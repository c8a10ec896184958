import { Pressable, StyleSheet, View } from 'react-native';
import { ColourDot } from '../../components/ColourDot.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette, TOUCH_TARGET } from '../../styles/tokens.js';

export function CategoryRow({ category: { name, colour }, isDragged, onDrag, onPress, onMenu }) {
  const { t } = useWording();
  return (
    <View style={[layout.card, styles.row, isDragged && styles.dragged]}>
      <Pressable
        role="button"
        aria-label={t('categories.drag', { name })}
        onPressIn={onDrag}
        style={[styles.handle, layout.centred]}
      >
        <Icon name="reorder-three" size={26} color={palette.muted} />
      </Pressable>
      <Tappable onPress={onPress} style={[layout.grow, layout.row, styles.name]}>
        <ColourDot colour={colour} />
        <Text variant="strong" style={layout.grow}>
          {name}
        </Text>
      </Tappable>
      <IconButton icon="ellipsis-vertical" label={t('common.optionsFor', { name })} onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: 4 },
  dragged: { borderColor: palette.blue, backgroundColor: palette.blueTint },
  handle: { width: TOUCH_TARGET + 4, height: 56, touchAction: 'none' },
  name: { minHeight: 56, paddingVertical: 8 },
});
