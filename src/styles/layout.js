import { StyleSheet } from 'react-native';
import { palette, radius, READING_WIDTH, shadow, space } from './tokens.js';

export const layout = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  columns: { flexDirection: 'row', gap: space.gap },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  cards: { flexGrow: 1, gap: space.gap, paddingHorizontal: space.gutter, paddingVertical: space.card },
  stack: { gap: space.gap },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  rightText: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
  readable: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  pressed: { opacity: 0.6 },
  cardFoot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: 8,
    paddingTop: space.gap,
    borderTopWidth: 1,
    borderColor: palette.fill,
  },
  card: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    boxShadow: shadow,
  },
});
