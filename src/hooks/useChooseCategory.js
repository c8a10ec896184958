import { useStore } from 'react-redux';
import { CategoryFormSheet } from '../components/CategoryFormSheet.js';
import { ChoiceSheet } from '../components/ChoiceSheet.js';
import { selectCategories } from '../store/catalogueSlice.js';
import { palette } from '../styles/tokens.js';
import { usePrompt } from './usePrompt.js';
import { useWording } from './useWording.js';

const NEW_CATEGORY = Symbol('new category');

/** `await chooseCategory(selected)` gives a category's id, null for none, or undefined if nothing was chosen. */
export function useChooseCategory(listId) {
  const { t } = useWording();
  const store = useStore();
  const prompt = usePrompt();

  return async (selected) => {
    const choices = [
      { value: NEW_CATEGORY, icon: 'add', label: t('categories.create'), isChosen: undefined },
      ...selectCategories(store.getState(), listId).map(({ id, name, colour }) => ({ value: id, label: name, colour })),
      { value: null, label: t('categories.none'), colour: palette.inputBorder },
    ];
    const choice = await prompt(ChoiceSheet, { title: t('item.category'), choices, selected });
    return choice === NEW_CATEGORY ? (await prompt(CategoryFormSheet, { listId }))?.id : choice;
  };
}
