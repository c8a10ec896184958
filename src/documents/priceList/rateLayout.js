import { joinLabels } from '@rateleaf/core/text.js';
import { palette } from '../../styles/tokens.js';
import { html } from '../html.js';
import { textHeight, textWidth } from '../textFit.js';
import { productsOf } from './describePriceList.js';

const FONT_SIZE = 14;
const INSETS = 48;

const CSS = `
  .product { padding: 4px 8px; font-size: ${FONT_SIZE}px; break-inside: avoid; }
  .rate { display: flex; align-items: flex-end; }
  .rate.size { padding-left: 12px; }
  .rate i { flex: 1 0 8px; margin: 0 6px 5px; border-bottom: 1px dotted ${palette.muted}; }
  .rate .right { flex: none; max-width: 60%; }`;

/** Puts a no-break space after each number, so that "200 g" never wraps. */
const attachUnits = (text) => text.replace(/(\d) /g, '$1\u00a0');

/** A menu of names and prices, with the sizes of one product under its name. */
export function rateLayout({ entryOf }) {
  function line(item, isOnlySize, width) {
    const { name, description, price, perUnit, earlier, offer, ownerFacts } = entryOf(item);
    const priceWidth = Math.min(textWidth(price, FONT_SIZE) + textWidth(perUnit, 11) + 1, (width - INSETS) * 0.6);
    const measure = attachUnits(description);
    const label = isOnlySize ? `${name} ${measure}` : measure;
    const priceHeight =
      textWidth(price + perUnit, FONT_SIZE) > width / 2 ? textHeight(price + perUnit, FONT_SIZE, priceWidth) : 21;
    return {
      height:
        Math.max(textHeight(label, FONT_SIZE, width - INSETS - priceWidth), priceHeight) +
        textHeight(joinLabels(earlier, offer, ownerFacts), 11, width - INSETS),
      markup: html`<div class="rate ${!isOnlySize && 'size'}">
          <span>${isOnlySize && html`<b>${name}</b> `}${measure}</span><i></i>
          <span class="right"><b>${price}</b><span class="fine">${perUnit}</span></span>
        </div>
        <p class="fine right">${ownerFacts} <s>${earlier}</s> <b class="offer">${offer}</b></p>`,
    };
  }

  function product(sizes, width) {
    const name = sizes.length > 1 && sizes[0].name;
    const lines = sizes.map((item) => line(item, !name, width));
    return {
      size: lines.reduce((sum, { height }) => sum + height, textHeight(name, FONT_SIZE, width - INSETS) + 8),
      markup: html`<div class="product">
        <p><b>${name}</b></p>
        ${lines.map(({ markup }) => markup)}
      </div>`,
    };
  }

  return {
    css: CSS,
    mostColumns: 2,
    blocksOf: (section, width) => productsOf(section).map((sizes) => product(sizes, width)),
  };
}
