import { StyleSheet, View } from 'react-native';
import { useWording } from '../hooks/useWording.js';
import { palette, space } from '../styles/tokens.js';
import { CategoryChips } from './CategoryChips.js';
import { SearchBox } from './SearchBox.js';

/** The search box and category chips of a `useItemBrowser`. `children` are buttons beside the box. */
export function ItemFilters({ browser, children }) {
  const { t } = useWording();
  const hasChips = browser.allSections.length > 1;
  return (
    <View style={[styles.filters, !hasChips && styles.withoutChips]}>
      <View style={[styles.searchRow, children && styles.withButtons]}>
        <SearchBox grow label={t('items.search')} value={browser.query} onChange={browser.setQuery} />
        {children}
      </View>
      {hasChips && (
        <CategoryChips sections={browser.allSections} chosenId={browser.sectionId} onChoose={browser.setSectionId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    paddingTop: 8,
    backgroundColor: palette.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  withoutChips: { paddingBottom: 8 },
  searchRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.gutter },
  withButtons: { paddingRight: 8 },
});
