import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useWording } from '../hooks/useWording.js';
import { space } from '../styles/tokens.js';
import { Chip } from './Chip.js';

export const CategoryChips = memo(function CategoryChips({ sections, chosenId, onChoose }) {
  const wording = useWording();
  const chips = [
    { value: null, label: wording.t('common.all') },
    ...sections.map((section) => ({
      value: section.id,
      label: wording.sectionName(section),
      colour: section.category?.colour,
    })),
  ];
  return (
    <FlatList
      horizontal
      data={chips}
      initialNumToRender={5}
      windowSize={3}
      keyExtractor={(chip) => String(chip.value)}
      renderItem={({ item: chip }) => <Chip {...chip} isChosen={chip.value === chosenId} onPress={onChoose} />}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    />
  );
});

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: space.gutter, paddingVertical: 2 },
});
