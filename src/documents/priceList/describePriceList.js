import { groupSizes } from '@rateleaf/core/ordering.js';
import { NO_OFFER, offerState } from '@rateleaf/core/pricing.js';
import { joinLabels } from '@rateleaf/core/text.js';
import { palette } from '../../styles/tokens.js';
import { inGroupsOf } from '../paginate.js';

// A product with more sizes than this is listed again, so that one always fits a page.
const MOST_SIZES_TOGETHER = 10;

/**
 * What the PDF, the spreadsheet and the images all draw on. Cost, stock and offers that are not running are taken
 * out here, so no format can print them by mistake.
 */
export function describePriceList({ shop, title, sections, showsCost, showsStock, today, wording }) {
  const { t } = wording;
  const published = (item) => ({
    ...item,
    ...(offerState(item, today) !== 'running' && NO_OFFER),
    costPrice: showsCost ? item.costPrice : null,
    stock: showsStock ? item.stock : null,
  });

  function entryOf(item) {
    const cost = item.costPrice == null ? null : wording.money(item.costPrice);
    const stock = item.stock == null ? null : String(item.stock);
    return {
      ...wording.priceTag(item, today),
      name: item.name,
      comparisons: wording.comparisons(item, today).join(' · '),
      cost,
      stock,
      ownerFacts: joinLabels(cost && `${t('columns.costPrice')} ${cost}`, stock && `${t('columns.stock')} ${stock}`),
    };
  }

  const isUngrouped = sections.length === 1 && !sections[0].category;
  return {
    ...{ shop, title, today, wording, showsCost, showsStock, entryOf },
    date: wording.day(today),
    sections: sections.map((section) => ({
      heading: isUngrouped ? null : wording.sectionName(section),
      categoryName: section.category?.name,
      colour: section.category?.colour ?? palette.slate,
      items: section.items.map(published),
    })),
  };
}

/** For the rate card: each product as an array of its sizes. */
export const productsOf = (section) =>
  groupSizes(section.items).flatMap((sizes) => inGroupsOf(MOST_SIZES_TOGETHER, sizes));
