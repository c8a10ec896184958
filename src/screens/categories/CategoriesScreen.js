import { lazy, Suspense, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { CategoryFormSheet } from '../../components/CategoryFormSheet.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { Waiting } from '../../components/Waiting.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useConfirmDeletion } from '../../hooks/useConfirmDeletion.js';
import { useMenu } from '../../hooks/useMenu.js';
import { useOfferUndo } from '../../hooks/useOfferUndo.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { selectCategories } from '../../store/catalogueSlice.js';
import { deleteCategory, reorderCategories } from '../../store/categoryThunks.js';

// Dragging needs the gesture and animation libraries, which nothing else loads.
const DraggableCategories = lazy(() => import('./DraggableCategories.js'));

export function CategoriesScreen({ route }) {
  const { listId } = route.params;
  const { t } = useWording();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const confirmDeletion = useConfirmDeletion();
  const offerUndo = useOfferUndo();
  const openMenu = useMenu();
  const prompt = usePrompt();
  const saved = useSelector((state) => selectCategories(state, listId));
  // A dropped row stays where it fell while the new order is being saved.
  const [dropped, setDropped] = useState(null);
  const categories = dropped ?? saved;

  const reorder = (ordered) =>
    attempt(() => {
      setDropped(ordered);
      return dispatch(
        reorderCategories(
          listId,
          ordered.map(({ id }) => id),
        ),
      ).finally(() => setDropped(null));
    });

  function swap(one, other) {
    const ordered = [...categories];
    [ordered[one], ordered[other]] = [ordered[other], ordered[one]];
    reorder(ordered);
  }

  async function remove({ id, name }) {
    if (!(await confirmDeletion(t('common.deleteNamed', { name }), t('categories.deleteWarning')))) return;
    offerUndo(t('common.deletedNamed', { name }), (await dispatch(deleteCategory(id))).changes);
  }

  const edit = (category) => prompt(CategoryFormSheet, { listId, category });

  function showMenu(category) {
    const index = categories.findIndex(({ id }) => id === category.id);
    openMenu(category.name, [
      { icon: 'create-outline', label: t('categories.edit'), run: () => edit(category) },
      index > 0 && { icon: 'arrow-up', label: t('categories.moveUp'), run: () => swap(index, index - 1) },
      index < categories.length - 1 && {
        icon: 'arrow-down',
        label: t('categories.moveDown'),
        run: () => swap(index, index + 1),
      },
      { icon: 'trash-outline', label: t('common.delete'), destroys: true, run: () => attempt(() => remove(category)) },
    ]);
  }

  return (
    <Screen
      title={t('categories.title')}
      subtitle={categories.length > 1 && t('categories.dragHint')}
      footer={<Button icon="add" label={t('categories.create')} onPress={edit} />}
    >
      {categories.length === 0 ? (
        <EmptyState icon="albums-outline" title={t('categories.emptyTitle')} message={t('categories.empty')} />
      ) : (
        <Suspense fallback={<Waiting />}>
          <DraggableCategories categories={categories} onReorder={reorder} onEdit={edit} onMenu={showMenu} />
        </Suspense>
      )}
    </Screen>
  );
}
