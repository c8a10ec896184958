import { inGroupsOf, paginate } from '../paginate.js';
import { CARDS_ACROSS } from './cardLayout.js';
import { productsOf } from './describePriceList.js';

const ROWS_PER_IMAGE = 40;

const LAYOUTS = {
  list: { room: ROWS_PER_IMAGE, groupsOf: ({ items }) => inGroupsOf(1, items) },
  rates: { room: ROWS_PER_IMAGE, groupsOf: productsOf },
  cards: { room: 5.4, headingSize: 0.2, groupSize: 1, groupsOf: ({ items }) => inGroupsOf(CARDS_ACROSS, items) },
};

/** Splits a `describePriceList` into images. Each is its sections, whose `blocks` hold a row, a product or a row of cards. */
export function priceListImages({ sections }, layoutName) {
  const { room, headingSize = 0, groupSize, groupsOf } = LAYOUTS[layoutName];
  const blocksOf = (section) => groupsOf(section).map((items) => ({ items, size: groupSize ?? items.length }));
  return paginate(
    sections.map((section) => ({ ...section, blocks: blocksOf(section) })),
    { roomOn: () => room, headingSize: () => headingSize },
  );
}
