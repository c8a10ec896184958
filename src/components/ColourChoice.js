import { LABEL_COLOURS } from '@rateleaf/core/records.js';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../hooks/useWording.js';
import { layout } from '../styles/layout.js';
import { palette, TOUCH_TARGET } from '../styles/tokens.js';
import { FieldFrame } from './FieldFrame.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';

/** When `isOptional`, tapping the chosen colour clears it. */
export function ColourChoice({ value, hint, isOptional = false, onChange }) {
  const { t } = useWording();
  return (
    <FieldFrame label={t('common.colour')} hint={hint}>
      <View role="radiogroup" aria-label={t('common.colour')} style={styles.swatches}>
        {Object.entries(LABEL_COLOURS).map(([name, colour]) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={t(`colours.${name}`)}
            aria-checked={colour === value}
            onPress={() => onChange(isOptional && colour === value ? null : colour)}
            style={[styles.target, layout.centred]}
          >
            <View style={[styles.swatch, layout.centred, { backgroundColor: colour }]}>
              {colour === value && <Icon name="checkmark" color={palette.card} />}
            </View>
          </Tappable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: 320 },
  target: { width: '20%', height: TOUCH_TARGET },
  swatch: { width: 36, height: 36, borderRadius: 18 },
});
