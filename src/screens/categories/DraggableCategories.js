import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { layout } from '../../styles/layout.js';
import { space } from '../../styles/tokens.js';
import { CategoryRow } from './CategoryRow.js';

export default function DraggableCategories({ categories, onReorder, onEdit, onMenu }) {
  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        data={categories}
        keyExtractor={({ id }) => id}
        onDragEnd={({ data }) => onReorder(data)}
        activationDistance={8}
        containerStyle={layout.grow}
        style={layout.grow}
        contentContainerStyle={styles.rows}
        renderItem={({ item: category, drag, isActive }) => (
          <CategoryRow
            category={category}
            isDragged={isActive}
            onDrag={drag}
            onPress={() => onEdit(category)}
            onMenu={() => onMenu(category)}
          />
        )}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
});
