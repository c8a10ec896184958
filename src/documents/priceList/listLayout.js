import { joinLabels } from '@rateleaf/core/text.js';
import { html } from '../html.js';
import { PAGE } from '../paper.js';
import { CELL, photoTag } from '../printable.js';
import { textHeight, widestOf } from '../textFit.js';

const THUMBNAIL = 40;

const CSS = `
  td { vertical-align: middle; }
  td.photo { padding-right: 0; }
  td img { display: block; width: ${THUMBNAIL}px; height: ${THUMBNAIL}px; border-radius: 4px; object-fit: cover; }`;

/** A table, with a column of thumbnails if any item has a photo. */
export function listLayout({ sections, entryOf, showsCost, showsStock, wording: { t } }) {
  const entries = new Map(sections.flatMap(({ items }) => items.map((item) => [item, entryOf(item)])));
  const all = [...entries.values()];
  const hasPhotos = [...entries.keys()].some((item) => item.photoHash);
  const column = (label, most, textOf, markupOf = textOf, noteOf = () => '') => {
    const width = Math.min(Math.max(widestOf([label, ...all.map(textOf)], 13), widestOf(all.map(noteOf), 11)), most);
    return {
      label,
      width,
      markupOf,
      heightOf: (entry) => textHeight(textOf(entry), 13, width) + textHeight(noteOf(entry), 11, width),
    };
  };
  const priceMarkup = ({ price, perUnit, earlier, offer }) =>
    html`<p><b>${price}</b><span class="fine">${perUnit}</span></p>
      <p class="fine"><s>${earlier}</s> <b class="offer">${offer}</b></p>`;
  const columns = [
    all.some((entry) => entry.description) && column(t('columns.size'), 120, (entry) => entry.description),
    showsStock && column(t('columns.stock'), 60, (entry) => entry.stock),
    showsCost && column(t('columns.costPrice'), 112, (entry) => entry.cost),
    column(
      t('columns.sellPrice'),
      150,
      (entry) => entry.price + entry.perUnit,
      priceMarkup,
      (entry) => joinLabels(entry.earlier, entry.offer),
    ),
  ].filter(Boolean);

  const photoWidth = hasPhotos ? THUMBNAIL + 10 : 0;
  const nameWidth = columns.reduce(
    (left, { width }) => left - width - CELL.across,
    PAGE.width - photoWidth - CELL.across,
  );
  const widths = html`${hasPhotos && html`<col style="width:${photoWidth}px" />`}
    <col />
    ${columns.map(({ width }) => html`<col style="width:${width + CELL.across}px" />`)}`;

  function row(item) {
    const entry = entries.get(item);
    const note = joinLabels(item.code, item.description);
    const nameHeight = textHeight(item.name, 13, nameWidth) + textHeight(note, 11, nameWidth);
    return {
      size:
        CELL.down +
        Math.max(nameHeight, item.photoHash ? THUMBNAIL : 0, ...columns.map(({ heightOf }) => heightOf(entry))),
      markup: html`<tr>
        ${hasPhotos && html`<td class="photo">${photoTag(item.photoHash, 120)}</td>`}
        <td>
          <p>${item.name}</p>
          <p class="fine">${note}</p>
        </td>
        ${columns.map(({ markupOf }) => html`<td class="right">${markupOf(entry)}</td>`)}
      </tr>`,
    };
  }

  const labels = columns.map(({ label }) => html`<th class="right">${label}</th>`);
  return {
    css: CSS,
    pageTop: {
      size: CELL.header,
      markup: html`<table>
        ${widths}
        <tr>
          <th colspan="${hasPhotos ? 2 : 1}">${t('documents.item')}</th>
          ${labels}
        </tr>
      </table>`,
    },
    blocksOf: (section) => section.items.map(row),
    wrap: (rows) =>
      html`<table>
        ${widths}${rows}
      </table>`,
  };
}
