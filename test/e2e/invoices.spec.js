import { sampleShop } from '../../dev/sample/sampleShop.js';
import { expect, test } from './support/fixtures.js';
import { extractPdfText } from './support/pdf.js';

const SHOP = {
  lists: {
    Retail: [
      { name: 'Soap', sellPrice: 5000 },
      { name: 'Salt', sellPrice: 3000 },
      { name: 'Tomato', unit: 'kg', sellPrice: 5200 },
    ],
  },
};

async function openCheckout(openApp, itemNames = ['Soap'], options = {}) {
  const app = await openApp({ shop: SHOP, ...options });
  await app.openTab('Invoices');
  await app.tapButtons('Create invoice');
  for (const name of itemNames) await app.getRow(name).click();
  await app.tapButtons('Review');
  await app.fillFields({ 'Customer name': 'Ravi' });
  return app;
}

async function issueFirstInvoice(app) {
  await app.tapButtons(/^Issue/, 'Issue as INV-0001');
  await app.getByRole('heading', 'INV-0001').waitFor();
}

test('acceptance 7: 2 × 50.00 and 1 × 30.00, less 10.00, with 5% tax is 126.00 as INV-0001', async ({ openApp }) => {
  const app = await openCheckout(openApp, ['Soap', 'Soap', 'Salt']);
  await app.fillFields({ Discount: '10.00', Tax: '5' });
  await expect(app.getByRole('group', 'Total ₹126.00')).toBeVisible();
  await issueFirstInvoice(app);
  await expect(app.getByRole('group', 'Total ₹126.00')).toBeVisible();
});

test('five items for a known customer are issued in at most 12 taps', async ({ openApp }) => {
  const app = await openApp({ seed: sampleShop(Date.now()) });
  await app.openTab('Invoices');
  const itemButtons = [/^Badam 200/, /^Badam 500/, /^Badam 1 kg/, /^Kaju/, /^Kishmish/];
  const buttons = ['Create invoice', ...itemButtons, 'Review', /^Ravi Patil/, /^Issue/, 'Issue as INV-0004'];
  for (const name of buttons) {
    await expect(app.getButton(name)).toBeInViewport();
    await app.getButton(name).tap();
  }
  expect(buttons.length).toBeLessThanOrEqual(12);
  await expect(app.getByRole('heading', 'INV-0004')).toBeVisible();
  await expect(app.getByRole('group', 'Total ₹1,803.10')).toBeVisible();
});

test('the editor, the PDF and the list show the same rounded total', async ({ openApp }) => {
  const app = await openCheckout(openApp, []);
  for (const name of ['Lace', 'Elastic', 'Ribbon']) {
    await app.tapButtons('Type a line');
    await app.fillFields({ 'Item name': name, Price: '22.50', Quantity: '0,25' });
    await app.tapButtons('Add');
  }
  await app.fillFields({ Tax: '18' });
  await expect(app.getText('₹5.63')).toHaveCount(3);
  await expect(app.getByRole('group', 'Total ₹19.93')).toBeVisible();

  await issueFirstInvoice(app);
  const pdfText = extractPdfText((await app.downloadFile('PDF')).path);
  expect(pdfText).toMatch(/(₹5\.63.*){3}Subtotal +₹16\.89.*Total +₹19\.93/s);
  await app.tapButtons('Back');
  await expect(app.getRow('Ravi')).toContainText('₹19.93');
});

test('an item priced per kg can be entered in grams', async ({ openApp }) => {
  const app = await openCheckout(openApp, ['Tomato']);
  await app.selectOption('g');
  await app.fillFields({ 'Quantity of Tomato': '250' });
  await expect(app.getByRole('group', 'Total ₹13.00')).toBeVisible();
});

test('removing a line can be undone', async ({ openApp }) => {
  const app = await openCheckout(openApp, ['Soap', 'Salt']);
  await app.tapButtons('Remove Soap');
  await expect(app.getButton('Issue · ₹30.00')).toBeVisible();
  await app.tapButtons('Undo');
  await expect(app.getButton('Issue · ₹80.00')).toBeVisible();
});

const INVALID_INVOICES = [
  ['a missing customer', ['Soap'], { 'Customer name': '' }, 'Please fill this in.'],
  ['no lines', [], {}, 'Add at least one item.'],
  ['a zero quantity', ['Soap'], { 'Quantity of Soap': '0' }, 'Enter more than 0 and less than 10,00,000.'],
  ['an excessive discount', ['Soap'], { Discount: '50.01' }, 'The discount cannot be more than the subtotal.'],
];
for (const [title, itemNames, fields, expectedMessage] of INVALID_INVOICES) {
  test(`Issue is blocked by ${title}`, async ({ openApp }) => {
    const app = await openCheckout(openApp, itemNames);
    await app.fillFields(fields);
    await app.tapButtons(/^Issue/);
    await expect(app.getText(expectedMessage).first()).toBeInViewport();
    await expect(app.getByRole('dialog')).toHaveCount(0);
  });
}

test('a double tap on Issue creates one invoice', async ({ openApp }) => {
  const app = await openCheckout(openApp);
  for (const name of ['Issue · ₹50.00', 'Issue as INV-0001']) {
    await app.getButton(name).evaluate((button) => {
      button.click();
      button.click();
    });
  }
  await app.getByRole('heading', 'INV-0001').waitFor();
  await app.tapButtons('Back');
  await expect(app.getRow('Ravi')).toHaveText([/INV-0001/]);
});

test('a draft survives a restart', async ({ openApp }) => {
  const app = await openCheckout(openApp, ['Soap', 'Salt']);
  // The editor shows no save indicator, so wait out its debounce and write.
  await app.page.waitForTimeout(1500);
  await app.page.reload();
  await app.openTab('Invoices');
  await app.getRow('Ravi Draft').click();
  await expect(app.getButton('Issue · ₹80.00')).toBeVisible();
});

test('an untouched draft is not stored', async ({ openApp }) => {
  const app = await openApp({ shop: SHOP });
  await app.openTab('Invoices');
  await app.tapButtons('Create invoice', 'Back');
  await app.page.reload();
  await app.openTab('Invoices');
  await expect(app.getText('No invoices yet')).toBeVisible();
});

test('the first invoice number can be set', async ({ openApp }) => {
  const app = await openCheckout(openApp);
  await app.tapButtons(/^Issue/, 'Start from another number');
  await app.fillFields({ 'Next invoice number': '451' });
  await app.tapButtons('Save', 'Issue as INV-0451');
  await expect(app.getByRole('heading', 'INV-0451')).toBeVisible();
});

test('"Cancel and copy" keeps the cancelled invoice and issues under a new number', async ({ openApp }) => {
  const app = await openCheckout(openApp);
  await issueFirstInvoice(app);
  await app.tapButtons(
    'More options',
    'Cancel and copy',
    'Cancel and copy',
    'More Soap',
    /^Issue/,
    'Issue as INV-0002',
  );
  await app.getByRole('heading', 'INV-0002').waitFor();
  await app.tapButtons('Back');
  await expect(app.getRow('Ravi Issued INV-0002')).toContainText('₹100.00');
  await expect(app.getRow('Ravi Cancelled INV-0001')).toContainText('₹50.00');
});

test('the status filter limits the invoice list', async ({ openApp }) => {
  const app = await openApp({ seed: sampleShop(Date.now()) });
  await app.openTab('Invoices');
  await app.selectOption('Cancelled');
  await expect(app.getRow('')).toHaveText([/INV-0002/]);
});

test('an invoice created at 00:15 in Kolkata keeps its date in Los Angeles', async ({ openApp }) => {
  const app = await openApp({ shop: SHOP, time: '2027-04-01T00:15+05:30', contextOptions: { timezoneId: undefined } });
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kolkata' });
  await app.openTab('Invoices');
  await app.tapButtons('Create invoice', /^Soap/, 'Back');

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  for (const name of ['R', 'Ra', 'Ravi']) {
    await app.getRow('').click();
    await app.fillFields({ 'Customer name': name });
    await app.tapButtons('Back');
    await expect(app.getRow(`${name} Draft`)).toContainText('01/04/2027');
  }
  await app.getRow('Ravi').click();
  await issueFirstInvoice(app);
  expect(extractPdfText((await app.downloadFile('PDF')).path)).toContain('Date: 01/04/2027');
});

test('an invoice can be shared as text', async ({ openApp }) => {
  const app = await openCheckout(openApp);
  await issueFirstInvoice(app);
  await app.tapButtons('More options');
  expect((await app.downloadFile('Share as a text message')).bytes.toString()).toContain('Total: ₹50.00');
});

test('Print sends the invoice to the printer', async ({ openApp }) => {
  const app = await openCheckout(openApp);
  await issueFirstInvoice(app);
  await app.tapButtons('Print');
  await expect(app.page.frameLocator('#print-frame').locator('body')).toContainText('INV-0001');
});

test('a tablet shows the invoice beside the picker', async ({ openApp }) => {
  const app = await openApp({ shop: SHOP, contextOptions: { viewport: { width: 1024, height: 768 } } });
  await app.openTab('Invoices');
  await app.tapButtons('Create invoice', /^Soap/);
  await expect(app.getField('Quantity of Soap')).toBeInViewport();
  await expect(app.getRow('Salt')).toBeInViewport();
});
