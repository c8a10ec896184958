import { joinLabels } from '@rateleaf/core/text.js';
import { palette } from '../../styles/tokens.js';
import { html } from '../html.js';
import { contactLines, LETTERHEAD_CSS, pageStrip, shopBand } from '../letterhead.js';
import { paginate } from '../paginate.js';
import { PAGE } from '../paper.js';
import { CELL } from '../printable.js';
import { textHeight, widestOf } from '../textFit.js';
import { amountInWords } from './amountInWords.js';

const SIDE_WIDTH = 300;
const WIDE_SIDE = PAGE.width - SIDE_WIDTH - 40;
const SHORT_NOTES = 200;

const CSS = `${LETTERHEAD_CSS}
  .facts { display: flex; justify-content: space-between; padding: 12px 16px; margin-bottom: 10px; border-radius: 8px; background: ${palette.blueTint}; }
  .facts h2 { font-size: 22px; }
  .wide { width: ${WIDE_SIDE}px; }
  .closing { display: flex; justify-content: space-between; padding: 12px 8px; break-inside: avoid; }
  .sums { width: ${SIDE_WIDTH}px; }
  .sums p { display: flex; justify-content: space-between; height: 24px; white-space: nowrap; }
  .sums .total { height: 38px; align-items: center; border-top: 2px solid; border-bottom: 2px solid; font-size: 17px; font-weight: 700; }
  .note { padding: 0 8px; }
  .signature { width: ${SIDE_WIDTH}px; margin: 12px 8px 0 auto; text-align: right; break-inside: avoid; }
  .signature .fine { margin-top: 48px; border-top: 1px solid; }
  .mark { position: absolute; top: 150px; width: 100%; text-align: center; font-size: 84px; font-weight: 700; color: rgba(0, 0, 0, 0.12); transform: rotate(-14deg); }`;

function factsBlock({ wording: { t }, customer, number, date, mark }) {
  const lines = contactLines(customer, t);
  const customerHeight = [customer.name, ...lines].reduce((sum, line) => sum + textHeight(line, 13, WIDE_SIDE), 16);
  return {
    size: Math.max(customerHeight, 72) + 34,
    markup: html`<div class="facts">
      <div class="wide">
        <p class="fine">${t('documents.billTo')}</p>
        <p><b>${customer.name}</b></p>
        ${lines.map((line) => html`<p>${line}</p>`)}
      </div>
      <div class="right">
        <h2>${t('invoice.title')}</h2>
        <p><b>${joinLabels(number, mark)}</b></p>
        <p>${t('invoice.date')}: ${date}</p>
      </div>
    </div>`,
  };
}

function linesTable({ wording: { t }, lines }) {
  const column = (field, label, most) => ({
    field,
    label,
    width: Math.min(widestOf([label, ...lines.map((line) => line[field])], 13), most),
  });
  const columns = [
    column('quantity', t('invoice.quantity'), 90),
    column('price', t('invoice.price'), 130),
    column('amount', t('invoice.amount'), 170),
  ];
  const numberWidth = widestOf([String(lines.length)], 13) + CELL.across;
  const nameWidth = columns.reduce(
    (left, { width }) => left - width - CELL.across,
    PAGE.width - numberWidth - CELL.across,
  );

  const row = (line, index) => ({
    isRow: true,
    // The totals never stand on a page without a line.
    keepsWithNext: index === lines.length - 1,
    size:
      CELL.down +
      Math.max(
        textHeight(line.name, 13, nameWidth) + textHeight(line.description, 11, nameWidth),
        ...columns.map(({ field, width }) => textHeight(line[field], 13, width)),
      ),
    markup: html`<tr>
      <td>${index + 1}</td>
      <td>
        <p>${line.name}</p>
        <p class="fine">${line.description}</p>
      </td>
      ${columns.map(({ field }) => html`<td class="right">${line[field]}</td>`)}
    </tr>`,
  });
  const head = html`<thead>
    <tr>
      <th style="width:${numberWidth}px">#</th>
      <th>${t('documents.item')}</th>
      ${columns.map(({ label, width }) => html`<th class="right" style="width:${width + CELL.across}px">${label}</th>`)}
    </tr>
  </thead>`;
  return { head, rows: lines.map(row) };
}

function closingBlocks({ wording: { t }, totalRows, notes, shop }, words) {
  const paragraphs = (notes ?? '').split('\n').filter((text) => text.trim());
  const noteBlocks = paragraphs.map((text, index) => ({
    size: textHeight(text, 13, PAGE.width - CELL.across) + (index === 0 ? 16 : 0),
    markup: html`<div class="note">
      ${index === 0 && html`<p class="fine">${t('invoice.notes')}</p>`}
      <p>${text}</p>
    </div>`,
  }));
  const keepsWithNext = noteBlocks.reduce((sum, { size }) => sum + size, 0) <= SHORT_NOTES;
  const signatory = t('documents.forShop', { name: shop.name });
  const sums = totalRows.map(
    ({ label, amount, isTotal }) =>
      html`<p class="${isTotal && 'total'}"><span>${label}</span><span>${amount}</span></p>`,
  );
  return [
    {
      keepsWithNext,
      size: Math.max(totalRows.length * 24 + 14, textHeight(words, 13, WIDE_SIDE) + 16) + 24,
      markup: html`<div class="closing">
        <div class="wide">
          <p class="fine">${t('documents.inWords')}</p>
          <p>${words}</p>
        </div>
        <div class="sums">${sums}</div>
      </div>`,
    },
    ...noteBlocks.map((block) => ({ ...block, keepsWithNext })),
    {
      size: textHeight(signatory, 13, SIDE_WIDTH) + 78,
      markup: html`<div class="signature">
        <p><b>${signatory}</b></p>
        <p class="fine">${t('documents.signature')}</p>
      </div>`,
    },
  ];
}

/** Lays out a `describeInvoice` for `printableHtml`. */
export async function invoicePages(described) {
  const { wording, shop, number, mark, date } = described;
  const band = shopBand(shop, wording.t);
  const facts = factsBlock(described);
  const strip = pageStrip(joinLabels(shop.name, wording.t('invoice.title'), number, date, mark));
  const { head, rows } = linesTable(described);
  const blocks = [...rows, ...closingBlocks(described, await amountInWords(described.total, wording))];
  const roomOn = (index) => PAGE.height - CELL.header - (index === 0 ? band.size + facts.size : strip.size);

  const pages = paginate([{ blocks }], { roomOn }).map(([page], index, all) => {
    const markupOf = (isRow) =>
      page.blocks.filter((block) => Boolean(block.isRow) === isRow).map((block) => block.markup);
    return html`${index === 0 ? [band.markup, facts.markup] : strip.markup(index, all.length)}
    ${
      page.blocks[0].isRow &&
      html`<table>
        ${head}${markupOf(true)}
      </table>`
    }${markupOf(false)}
    ${mark && html`<div class="mark">${mark.toUpperCase()}</div>`}`;
  });
  return { title: described.title, language: wording.language, css: CSS, pages };
}
