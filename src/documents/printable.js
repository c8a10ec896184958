import { palette } from '../styles/tokens.js';
import { html } from './html.js';
import { A4_POINTS, PAGE, SHEET_WIDTH } from './paper.js';
import { LEADING } from './textFit.js';

// Users' text cannot pass for this, as its quotes are escaped.
const PHOTO_SLOT = /data-photo="(\w+):(\d+)"/g;

export const photoTag = (hash, longSide) => hash && html`<img alt="" data-photo="${hash}:${longSide}" />`;

// Inter's cv05 feature gives "l" a tail, so that "1 l" cannot be read as "11".
const BASE_CSS = `
  @page { size: A4; margin: ${A4_POINTS.margin}pt; }
  * { box-sizing: border-box; margin: 0; min-width: 0; }
  body { font: 13px/${LEADING} latin, devanagari, sans-serif; font-variant-ligatures: no-contextual; font-feature-settings: 'cv05'; color: ${palette.ink};
    overflow-wrap: anywhere; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  .page { position: relative; width: ${PAGE.width}px; }
  .page + .page { break-before: page; page-break-before: always; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 5px 8px; text-align: left; vertical-align: top; border-bottom: 1px solid ${palette.inputBorder}; }
  th { background: ${palette.fill}; white-space: nowrap; }
  tr { break-inside: avoid; }
  .right { text-align: right; }
  .fine { font-size: 11px; font-weight: 400; color: ${palette.slate}; }
  @media screen {
    html { background: ${palette.fill}; }
    .page { box-sizing: content-box; min-height: 1047px; padding: ${(SHEET_WIDTH - PAGE.width) / 2}px; background: #fff; }
  }`;

/** A table cell's padding and rule, and the height of a table's header. */
export const CELL = { across: 16, down: 11, header: 31 };

async function fontFaces(text, loadFont) {
  const scripts = /[\u0900-\u097f]/.test(text) ? ['latin', 'devanagari'] : ['latin'];
  const face = async (script, weight) =>
    `@font-face { font-family: ${script}; font-weight: ${weight}; src: url(data:font/ttf;base64,${await loadFont(script, weight)}); }`;
  return (await Promise.all(scripts.flatMap((script) => [face(script, 400), face(script, 700)]))).join('');
}

/**
 * A laid-out document, `{title, language, css, pages}`, as one HTML text with its fonts and pictures inside.
 * `loadPhoto` gives a data address, or null for a photo that this phone does not have yet.
 */
export async function printableHtml({ title, language, css, pages }, { loadFont, loadPhoto, report }) {
  const body = html`${pages.map((page) => html`<section class="page">${page}</section>`)}`.text;
  const slots = new Map(
    [...body.matchAll(PHOTO_SLOT)].map(([slot, hash, longSide]) => [slot, [hash, Number(longSide)]]),
  );
  const sources = new Map();
  for (const [slot, photo] of slots) {
    sources.set(slot, await loadPhoto(...photo));
    await report?.(sources.size / slots.size);
  }
  await report?.(null);

  const head = html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" /><meta name="viewport" content="width=${SHEET_WIDTH}" /><title>${title}</title>
    </html>`;
  const withPhotos = body.replace(PHOTO_SLOT, (slot) =>
    sources.get(slot) ? `src="${sources.get(slot)}"` : 'style="visibility:hidden"',
  );
  return `${head.text}<style>${await fontFaces(body, loadFont)}${BASE_CSS}${css}</style><body>${withPhotos}</body></html>`;
}
