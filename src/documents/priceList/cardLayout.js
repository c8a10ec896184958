import { joinLabels } from '@rateleaf/core/text.js';
import { palette } from '../../styles/tokens.js';
import { html } from '../html.js';
import { inGroupsOf } from '../paginate.js';
import { textHeight, textWidth } from '../textFit.js';

export const CARDS_ACROSS = 3;
const CARD = { width: 234, gap: 8, padding: 12, leastHeight: 140 };
const TEXT_WIDTH = CARD.width - 2 * CARD.padding - 2;

const CSS = `
  .cards { display: flex; padding-top: ${CARD.gap}px; break-inside: avoid; }
  .card { display: flex; flex-direction: column; width: ${CARD.width}px; min-height: ${CARD.leastHeight}px; padding: 8px ${CARD.padding}px;
    border: 1px dashed ${palette.muted}; border-top: 6px solid; }
  .card + .card { margin-left: ${CARD.gap}px; }
  .card h3 { font-size: 15px; }
  .card .price { margin-top: auto; font-weight: 700; white-space: nowrap; }`;

/** The largest size up to `most` at which a price stays on one line. */
export const priceSize = (price, most, width) => Math.min(most, Math.floor(width / textWidth(price, 1.06)));

/** Tiles to cut out for the shelf. */
export function cardLayout({ entryOf, wording }) {
  function card(item, colour) {
    const { name, description, price, earlier, offer, comparisons, ownerFacts } = entryOf(item);
    const size = priceSize(price, 34, TEXT_WIDTH);
    const basis = joinLabels(wording.priceBasis(item.unit), comparisons);
    const lines = [
      [name, 15],
      [description, 13],
      [price, size],
      [joinLabels(earlier, offer), 13],
      [basis, 11],
      [ownerFacts, 11],
    ];
    return {
      height: lines.reduce((sum, [text, fontSize]) => sum + textHeight(text, fontSize, TEXT_WIDTH), 24),
      markup: html`<div class="card" style="border-top-color:${item.colour ?? colour}">
        <h3>${name}</h3>
        <p>${description}</p>
        <p class="price" style="font-size:${size}px">${price}</p>
        <p><s>${earlier}</s> <b class="offer">${offer}</b></p>
        <p class="fine">${basis}</p>
        <p class="fine">${ownerFacts}</p>
      </div>`,
    };
  }

  const row = (cards) => ({
    size: Math.max(CARD.leastHeight, ...cards.map(({ height }) => height)) + CARD.gap,
    markup: html`<div class="cards">${cards.map(({ markup }) => markup)}</div>`,
  });
  return {
    css: CSS,
    blocksOf: ({ items, colour }) =>
      inGroupsOf(
        CARDS_ACROSS,
        items.map((item) => card(item, colour)),
      ).map(row),
  };
}
