import { expect, test } from './support/fixtures.js';
import { extractPdfPages, extractPdfText, listPdfFonts, readPdfInfo } from './support/pdf.js';

const createLine = (name, priceMinor = 1000) => ({ name, unit: 'pc', qty: 1, priceMinor });

/** Each 80-character name starts with `S<n>` and ends with `E<n>`, so a row split across pages is detectable. */
const createLongLines = (lineCount) =>
  Array.from({ length: lineCount }, (_, index) => {
    const number = index + 100;
    return createLine(`S${number} ${'Wholesale Mixed Dry Fruit Gift Hamper '.repeat(2).slice(0, 70)} E${number}`);
  });

async function printInvoice(openApp, invoice, shop) {
  const app = await openApp({
    shop: { shop, invoices: [{ customer: { name: 'Ravi' }, date: '2027-01-08', ...invoice }] },
  });
  await app.openTab('Invoices');
  await app.getRow('Ravi').click();
  if (invoice.status === 'draft') await app.tapButtons('More options');
  return (await app.downloadFile('PDF')).path;
}

test('a one-line invoice is one A4 page', async ({ openApp }) => {
  const path = await printInvoice(openApp, { lines: [createLine('Soap')] });
  expect(readPdfInfo(path)).toMatch(/Pages: +1\n.*\(A4\)/s);
});

test('₹ is rendered with the embedded regular and bold fonts only', async ({ openApp }) => {
  const path = await printInvoice(openApp, { lines: [createLine('Soap')] });
  expect(extractPdfText(path)).toMatch(/₹10\.00 \/ pc.*Total +₹10\.00/s);
  expect(new Set(listPdfFonts(path))).toEqual(new Set(['Inter-Regular', 'Inter-Bold']));
});

for (const [lineCount, expectedTotal] of [
  [60, '₹600.00'],
  [200, '₹2,000.00'],
]) {
  test(`${lineCount} long lines paginate with whole rows, repeated headers and one total`, async ({ openApp }) => {
    const pages = extractPdfPages(await printInvoice(openApp, { lines: createLongLines(lineCount) }));
    for (const page of pages) {
      expect(page).toMatch(/Item +Quantity +Price +Amount.*S\d{3}/s);
      expect(page.match(/(?<=\bS)\d{3}/g)).toEqual(page.match(/(?<=\bE)\d{3}/g));
    }
    expect(pages.join('').match(/\bS\d{3}/g)).toHaveLength(lineCount);
    expect(pages.join('').split(expectedTotal)).toHaveLength(2);
  });
}

test('Devanagari, Tamil and Arabic names each get a font', async ({ openApp }) => {
  const path = await printInvoice(openApp, {
    lines: ['तूर दाल', 'துவரம் பருப்பு', 'أرز'].map((name) => createLine(name)),
  });
  const text = extractPdfText(path).normalize('NFKC');
  for (const script of [/दाल/, /\p{Script=Tamil}/u, /\p{Script=Arabic}/u]) expect(text).toMatch(script);
  expect(text).not.toMatch(/[\0\ufffd]/);
  expect(listPdfFonts(path)).toContain('NotoSansDevanagari-Regular');
});

test('markup in user text is printed literally', async ({ openApp }) => {
  const markup = 'Pipe 1/2" <ISI> & Tee';
  const path = await printInvoice(openApp, { lines: [createLine(markup)], notes: markup }, { address: markup });
  expect(extractPdfText(path).split(markup)).toHaveLength(4);
});

test('the total is spelled in lakhs', async ({ openApp }) => {
  const text = extractPdfText(await printInvoice(openApp, { lines: [createLine('Generator', 37116847)] }));
  expect(text).toMatch(/Three Lakh Seventy One Thousand One Hundred Sixty Eight\s.*rupees, and Forty Seven paise/s);
});

for (const [status, number, label] of [
  ['draft', null, 'Draft'],
  ['cancelled', 'INV-0001', 'Cancelled'],
]) {
  test(`a ${status} invoice is marked on every page`, async ({ openApp }) => {
    const pages = extractPdfPages(await printInvoice(openApp, { status, number, lines: createLongLines(40) }));
    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) expect(page).toContain(label);
  });
}
