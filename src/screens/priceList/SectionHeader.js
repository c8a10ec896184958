import { StyleSheet, View } from 'react-native';
import { ColourDot } from '../../components/ColourDot.js';
import { Icon } from '../../components/Icon.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette, space, TOUCH_TARGET, washOf } from '../../styles/tokens.js';
import { Tick } from './Tick.js';

export function SectionHeader({ section, isCounted, isOpen, isSelected, onToggle, onSelect }) {
  const { t, sectionName } = useWording();
  const name = sectionName(section);
  const colour = section.category?.colour ?? palette.muted;
  const count = section.items.length;
  return (
    <View style={styles.opaque}>
      <View style={[styles.header, { backgroundColor: washOf(colour) }]}>
        {isSelected !== undefined && (
          <Tappable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('selection.category', { name })}
            onPress={onSelect}
            style={styles.select}
          >
            <Tick isOn={isSelected} />
          </Tappable>
        )}
        <Tappable
          aria-label={isCounted ? `${name}, ${t('common.items', { count })}` : name}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={[layout.grow, styles.toggle]}
        >
          <ColourDot colour={colour} />
          <Text variant="label" style={layout.grow}>
            {name}
          </Text>
          <Text variant="secondary" colour="slate" figures>
            {isCounted ? count : ''}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  opaque: { backgroundColor: palette.card },
  header: { flexDirection: 'row', paddingHorizontal: space.gutter },
  select: { width: TOUCH_TARGET, justifyContent: 'center' },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET, paddingVertical: 4 },
});
