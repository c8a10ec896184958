import { joinLabels } from '@rateleaf/core/text.js';
import { palette } from '../styles/tokens.js';
import { html } from './html.js';
import { PAGE } from './paper.js';
import { photoTag } from './printable.js';
import { textHeight } from './textFit.js';

const LOGO = 64;
const PADDING = 16;
const GAP_BELOW = 10;
const PAGE_NUMBER_WIDTH = 90;

export const LETTERHEAD_CSS = `
  .band { display: flex; align-items: center; padding: ${PADDING}px; margin-bottom: ${GAP_BELOW}px; border-radius: 8px; background: ${palette.blue}; color: #fff; }
  .band img { flex: none; width: ${LOGO}px; height: ${LOGO}px; margin-right: ${PADDING}px; border-radius: 8px; object-fit: contain; background: #fff; }
  .band h1 { font-size: 24px; }
  .strip { display: flex; padding: 4px 0; margin-bottom: ${GAP_BELOW}px; border-bottom: 2px solid ${palette.blue}; font-size: 14px; }
  .strip b { flex: 1; }
  .strip span { flex: none; width: ${PAGE_NUMBER_WIDTH}px; text-align: right; }`;

export const contactLines = ({ address, phone, email, taxNumber }, t) =>
  [address, joinLabels(phone, email), taxNumber && t('documents.taxNumber', { number: taxNumber })].filter(Boolean);

/** The blue band that opens a document, as a block: `{size, markup}`. */
export function shopBand(shop, t) {
  const lines = contactLines(shop, t);
  const width = PAGE.width - LOGO - 3 * PADDING;
  const height = lines.reduce((sum, line) => sum + textHeight(line, 13, width), textHeight(shop.name, 24, width));
  return {
    size: Math.max(height, shop.logoHash ? LOGO : 0) + 2 * PADDING + GAP_BELOW,
    markup: html`<header class="band">
      ${photoTag(shop.logoHash, 256)}
      <div>
        <h1>${shop.name}</h1>
        ${lines.map((line) => html`<p>${line}</p>`)}
      </div>
    </header>`,
  };
}

/** The line that names the document on every page. Its markup takes the page's index and the number of pages. */
export const pageStrip = (title) => ({
  size: textHeight(title, 14, PAGE.width - PAGE_NUMBER_WIDTH) + 10 + GAP_BELOW,
  markup: (index, count) => html`<div class="strip"><b>${title}</b><span>${index + 1} / ${count}</span></div>`,
});
