import { useItemBrowser } from '../../hooks/useItemBrowser.js';
import { useListItems } from '../../hooks/useListItems.js';

export function useListSections(listId) {
  const { items, isComplete } = useListItems(listId);
  return { sections: useItemBrowser(listId, items).allSections, isComplete };
}
