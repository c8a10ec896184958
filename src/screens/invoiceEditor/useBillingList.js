import { useSelector } from 'react-redux';
import { selectLists } from '../../store/catalogueSlice.js';

/** The list billed from last, else the first that has items. */
export const useBillingList = () =>
  useSelector((state) => {
    const lists = selectLists(state);
    return (
      lists.find(({ id }) => id === state.preferences.billingListId) ?? lists.find(({ itemCount }) => itemCount > 0)
    );
  });
