import { joinLabels } from '@rateleaf/core/text.js';
import { palette, washOf } from '../../styles/tokens.js';
import { html } from '../html.js';
import { LETTERHEAD_CSS, pageStrip, shopBand } from '../letterhead.js';
import { inGroupsOf, paginate } from '../paginate.js';
import { PAGE } from '../paper.js';
import { textHeight } from '../textFit.js';
import { cardLayout } from './cardLayout.js';
import { listLayout } from './listLayout.js';
import { rateLayout } from './rateLayout.js';

const LAYOUTS = { list: listLayout, cards: cardLayout, rates: rateLayout };
const COLUMN_GAP = 20;

const CSS = `${LETTERHEAD_CSS}
  h2 { margin-top: 8px; padding: 4px 8px; border-left: 6px solid; font-size: 14px; break-after: avoid; }
  .columns { display: flex; justify-content: space-between; }
  .offer { color: ${palette.amber}; }`;

/** Lays out a `describePriceList` for `printableHtml`. */
export function priceListPages(described, layoutName) {
  const { shop, title, date, sections, wording } = described;
  const { css, blocksOf, pageTop, mostColumns = 1, wrap = (blocks) => blocks } = LAYOUTS[layoutName](described);
  const band = shopBand(shop, wording.t);
  const strips = [pageStrip(joinLabels(title, date)), pageStrip(joinLabels(shop.name, shop.phone, title, date))];

  function fill(columnCount) {
    const width = (PAGE.width - COLUMN_GAP * (columnCount - 1)) / columnCount;
    const columns = paginate(
      sections.map((section) => ({ ...section, blocks: blocksOf(section, width) })),
      {
        roomOn: (column) =>
          PAGE.height - (pageTop?.size ?? 0) - (column < columnCount ? band.size + strips[0].size : strips[1].size),
        headingSize: ({ heading }) => (heading ? textHeight(heading, 14, width - 22) + 16 : 0),
      },
    );
    return inGroupsOf(
      columnCount,
      columns.map((parts) => html`<div style="width:${width}px">${parts.map(part)}</div>`),
    );
  }

  const part = ({ heading, colour, blocks }) =>
    html`${heading && html`<h2 style="border-color:${colour};background:${washOf(colour)}">${heading}</h2>`}${wrap(blocks.map(({ markup }) => markup))}`;

  // A short rate card reads better across the whole page.
  const fullWidth = fill(1);
  const filled = fullWidth.length > 1 && mostColumns > 1 ? fill(mostColumns) : fullWidth;
  const pages = filled.map(
    (columns, index) =>
      html`${index === 0 && band.markup}${strips[Math.min(index, 1)].markup(index, filled.length)}${pageTop?.markup}
        <div class="columns">${columns}</div>`,
  );
  return { title, language: wording.language, css: CSS + css, pages };
}
