import { groupByCategory, sortItems } from '@rateleaf/core/ordering.js';
import { rememberFor } from '@rateleaf/core/rememberFor.js';
import { searchItems } from '@rateleaf/core/search.js';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCategories } from '../store/catalogueSlice.js';
import { palette } from '../styles/tokens.js';
import { useToday, useWording } from './useWording.js';

/** Search, a category filter and a sort order over `items`. `sections` is what they leave; `ItemFilters` shows the controls. */
export function useItemBrowser(listId, items) {
  const today = useToday();
  const { searchEntry } = useWording();
  const categories = useSelector((state) => selectCategories(state, listId));
  const [query, setQuery] = useState('');
  const [chosenSectionId, setSectionId] = useState(null);
  const [order, setOrder] = useState('name');

  const allSections = useMemo(
    () => groupByCategory(sortItems(items, order, today), categories),
    [items, order, today, categories],
  );
  const sectionId = allSections.some(({ id }) => id === chosenSectionId) ? chosenSectionId : null;
  const entriesOf = useMemo(() => rememberFor((section) => section.items.map(searchEntry)), [searchEntry]);

  const sections = useMemo(() => {
    const shown = sectionId ? allSections.filter(({ id }) => id === sectionId) : allSections;
    if (!query.trim()) return shown;
    return shown
      .map((section) => ({ ...section, items: searchItems(entriesOf(section), query) }))
      .filter((section) => section.items.length > 0);
  }, [allSections, sectionId, query, entriesOf]);

  const colours = useMemo(() => new Map(categories.map(({ id, colour }) => [id, colour])), [categories]);
  const colourOf = (item) => item.colour ?? colours.get(item.categoryId) ?? palette.muted;

  function clear() {
    setQuery('');
    setSectionId(null);
  }

  const viewKey = [query, sectionId, order].join('\n');
  return { allSections, sections, viewKey, query, setQuery, sectionId, setSectionId, order, setOrder, clear, colourOf };
}

export const itemsOfSections = (sections) => [].concat(...sections.map((section) => section.items));
