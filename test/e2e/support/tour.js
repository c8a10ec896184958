import { createTranslator } from '../../../src/locales/createTranslator.js';

const CSV = 'Item,Min price,Max price,Quantity\nPoha,44,48,500 gm\nBadam,190,199,200 g\nSuji,ask,ask,1 kg\n';

/** Navigates through every screen, sheet and dialog, and awaits `checkScreen(name)` at each. */
export function createTour(language, checkScreen) {
  const { t } = createTranslator(language);
  const matchPrefix = (key, params) => new RegExp(`^${t(key, params)}`);

  async function visitOverlay(app, openButtonName, name, closeButtonName = t('common.close')) {
    await app.tapButtons(openButtonName);
    await checkScreen(name);
    await app.tapButtons(closeButtonName);
  }

  async function visitFirstRun(app, server) {
    const email = `tour-${crypto.randomUUID().slice(0, 8)}@example.com`;
    await app.selectOption(language === 'hi' ? 'हिन्दी' : 'English');
    await app.getButton(t('intro.signIn')).waitFor();
    await checkScreen('intro');
    await app.tapButtons(t('intro.signIn'));
    await app.fillFields({ [t('contact.email')]: email });
    await checkScreen('sign-in');
    await app.tapButtons(t('signIn.sendCode'));
    await app.fillFields({ [t('signIn.code')]: '12' });
    await checkScreen('code');
    await app.fillFields({ [t('signIn.code')]: await server.codeFor(email) });
    await app.tapButtons(t('shop.start'));
    await checkScreen('shop-setup');
    await app.fillFields({ [t('shop.name')]: 'Asha Stores' });
    await app.tapButtons(t('shop.start'));
    await app.getText(t('lists.emptyTitle')).waitFor();
    await checkScreen('lists-empty');
    await app.tapButtons(t('lists.create'));
    await app.fillFields({ [t('lists.name')]: 'Retail' });
    await checkScreen('new-list');
    await app.tapButtons(t('common.create'));
    await app.getText(t('items.emptyTitle')).waitFor();
    await checkScreen('list-empty');
    await visitOverlay(app, t('categories.title'), 'categories-empty', t('common.back'));
    await app.tapButtons(t('common.back'));
    await app.openTab(t('tabs.invoices'));
    await app.getText(t('invoices.emptyTitle')).waitFor();
    await checkScreen('invoices-empty');
    await app.openTab(t('tabs.scan'));
    await app.getButton(t('camera.openSettings')).waitFor();
    await checkScreen('scan-denied');
    await app.fillFields({ [t('scan.typeCode')]: '8900000000001' });
    await visitOverlay(app, t('scan.useCode'), 'scan-unknown', t('common.cancel'));
    await app.openTab(t('tabs.settings'));
    await app.getText(t('backup.statuses.idle')).waitFor();
    await checkScreen('settings-signed-in');
    await visitOverlay(app, matchPrefix('backup.signOut'), 'sign-out', t('common.cancel'));
  }

  async function visitLists(app) {
    await app.getText('Grocery').waitFor();
    await checkScreen('lists');
    await app.tapButtons(t('common.optionsFor', { name: 'Grocery' }), t('lists.duplicate'));
    await checkScreen('duplicate');
    await app.tapButtons(t('common.close'));
    await app.openList('Grocery');
    await app.getRow('Badam 200').waitFor();
    await checkScreen('list');
    await app.getByRole('switch', t('items.showCost')).click();
    await checkScreen('list-with-cost');
    await app.getByRole('switch', t('items.showCost')).click();
    await app.enterQuery('zzz');
    await checkScreen('no-match');
    await app.tapButtons(t('common.showAll'));

    await app.getRow('Badam 500').click();
    await checkScreen('item');
    for (const [name, key] of [
      ['item-measure', 'item.packQty'],
      ['item-offer', 'offer.discount'],
      ['item-details', 'item.description'],
    ]) {
      await app.getField(t(key)).evaluate((field) => field.scrollIntoView({ block: 'center' }));
      await checkScreen(name);
    }
    await visitOverlay(app, matchPrefix('item.category'), 'choose-category');
    await app.tapButtons(t('common.back'), t('categories.title'));
    await app.getButton('Drinks').waitFor();
    await checkScreen('categories');
    await visitOverlay(app, 'Drinks', 'category');
    await app.tapButtons(t('common.back'), t('common.more'), t('selection.start'), t('selection.all'));
    await checkScreen('selection');
    await app.tapButtons(t('selection.actions'));
    await checkScreen('selection-actions');
    await visitOverlay(app, t('selection.setOffer'), 'offer');
    await app.tapButtons(t('reprice.title'), t('reprice.shift'));
    await app.fillFields({ [t('reprice.byHowMuch')]: '15' });
    await checkScreen('shift');
    await app.tapButtons(t('reprice.preview'));
    await checkScreen('reprice');
    await visitOverlay(app, t('common.back'), 'unsaved', t('leaving.discard'));
  }

  async function visitFiles(app) {
    await app.openList('Grocery');
    await app.tapButtons(t('exporting.title'));
    await checkScreen('export');
    for (const format of ['pdf', 'xlsx', 'png']) {
      await app.selectOption(t(`exporting.formats.${format}`));
      await visitOverlay(app, new RegExp(t('exporting.preview')), `preview-${format}`, t('common.back'));
    }
    await app.tapButtons(t('common.back'), t('common.more'), t('importing.fromFile'));
    await checkScreen('import');
    await app.uploadFile(t('importing.chooseFile'), {
      name: 'rates.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(CSV),
    });
    await app.getText(t('importing.columnsTitle')).waitFor();
    await checkScreen('import-columns');
    await app.tapButtons(t('exporting.preview'));
    await checkScreen('import-preview');
    await app.tapButtons(t('importing.importItems', { count: 2 }));
    await checkScreen('import-done');
  }

  async function visitInvoices(app) {
    await app.openTab(t('tabs.invoices'));
    await checkScreen('invoices');
    await app.tapButtons(t('invoices.create'));
    await app.enterQuery('toor');
    await app.getRow('Toor Dal').click();
    await app.enterQuery('');
    await app.getRow('Badam 200').click({ clickCount: 2 });
    await app.getRow('A very').click();
    await checkScreen('picker');
    if (await app.getButton(t('invoice.review')).isVisible()) await app.tapButtons(t('invoice.review'));
    await app.getButton(/^Ravi Patil/).waitFor();
    await checkScreen('checkout');
    await app.tapButtons(/^Ravi Patil/);
    for (const [name, label] of [
      ['checkout-lines', t('invoice.quantityOf', { name: 'Toor Dal' })],
      ['checkout-totals', t('invoice.discount')],
    ]) {
      await app.getField(label).evaluate((field) => field.scrollIntoView({ block: 'start' }));
      await checkScreen(name);
    }
    await app.getButton(t('invoice.freeLine')).last().click();
    await checkScreen('free-line');
    await app.tapButtons(t('common.close'));
    await visitOverlay(
      app,
      matchPrefix('invoice.issue'),
      'confirm-issue',
      t('invoice.issueAs', { number: 'INV-0004' }),
    );
    await app.getByRole('heading', 'INV-0004').waitFor();
    await checkScreen('issued');
    await visitOverlay(app, t('common.more'), 'issued-menu');
    await app.tapButtons(t('common.back'));

    await app.openTab(t('tabs.settings'));
    await checkScreen('settings');
    await visitOverlay(app, matchPrefix('settings.profile'), 'shop-profile', t('common.back'));
    await visitOverlay(app, matchPrefix('numbering.title'), 'numbering');
    await visitOverlay(app, matchPrefix('shop.currency'), 'currency');
    await visitOverlay(app, t('deletion.action'), 'delete-data', t('common.cancel'));
  }

  return { firstRun: visitFirstRun, lists: visitLists, files: visitFiles, invoices: visitInvoices };
}
