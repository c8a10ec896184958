import { createTranslator } from '../../../src/locales/createTranslator.js';

const CSV = 'Item,Min price,Max price,Quantity\nPoha,44,48,500 gm\nBadam,190,199,200 g\nSuji,ask,ask,1 kg\n';

/** Walks through every screen, sheet and dialog, and awaits `visit(name)` at each. */
export function createTour(language, visit) {
  const { t } = createTranslator(language);
  const starting = (key, params) => new RegExp(`^${t(key, params)}`);

  async function peek(phone, opener, name, closer = t('common.close')) {
    await phone.tap(opener);
    await visit(name);
    await phone.tap(closer);
  }

  async function firstRun(phone, server) {
    const email = `tour-${crypto.randomUUID().slice(0, 8)}@example.com`;
    await phone.choose(language === 'hi' ? 'हिन्दी' : 'English');
    await phone.button(t('intro.signIn')).waitFor();
    await visit('intro');
    await phone.tap(t('intro.signIn'));
    await phone.fill({ [t('contact.email')]: email });
    await visit('sign-in');
    await phone.tap(t('signIn.sendCode'));
    await phone.fill({ [t('signIn.code')]: '12' });
    await visit('code');
    await phone.fill({ [t('signIn.code')]: await server.codeFor(email) });
    await phone.tap(t('shop.start'));
    await visit('shop-setup');
    await phone.fill({ [t('shop.name')]: 'Asha Stores' });
    await phone.tap(t('shop.start'));
    await phone.text(t('lists.emptyTitle')).waitFor();
    await visit('lists-empty');
    await phone.tap(t('lists.create'));
    await phone.fill({ [t('lists.name')]: 'Retail' });
    await visit('new-list');
    await phone.tap(t('common.create'));
    await phone.text(t('items.emptyTitle')).waitFor();
    await visit('list-empty');
    await peek(phone, t('categories.title'), 'categories-empty', t('common.back'));
    await phone.tap(t('common.back'));
    await phone.goTo(t('tabs.invoices'));
    await phone.text(t('invoices.emptyTitle')).waitFor();
    await visit('invoices-empty');
    await phone.goTo(t('tabs.scan'));
    await phone.button(t('camera.openSettings')).waitFor();
    await visit('scan-denied');
    await phone.fill({ [t('scan.typeCode')]: '8900000000001' });
    await peek(phone, t('scan.useCode'), 'scan-unknown', t('common.cancel'));
    await phone.goTo(t('tabs.settings'));
    await phone.text(t('backup.statuses.idle')).waitFor();
    await visit('settings-signed-in');
    await peek(phone, starting('backup.signOut'), 'sign-out', t('common.cancel'));
  }

  async function lists(phone) {
    await phone.text('Grocery').waitFor();
    await visit('lists');
    await phone.tap(t('common.optionsFor', { name: 'Grocery' }), t('lists.duplicate'));
    await visit('duplicate');
    await phone.tap(t('common.close'));
    await phone.openList('Grocery');
    await phone.row('Badam 200').waitFor();
    await visit('list');
    await phone.role('switch', t('items.showCost')).click();
    await visit('list-with-cost');
    await phone.role('switch', t('items.showCost')).click();
    await phone.search('zzz');
    await visit('no-match');
    await phone.tap(t('common.showAll'));

    await phone.row('Badam 500').click();
    await visit('item');
    for (const [name, key] of [
      ['item-measure', 'item.packQty'],
      ['item-offer', 'offer.discount'],
      ['item-details', 'item.description'],
    ]) {
      await phone.field(t(key)).evaluate((field) => field.scrollIntoView({ block: 'center' }));
      await visit(name);
    }
    await peek(phone, starting('item.category'), 'choose-category');
    await phone.tap(t('common.back'), t('categories.title'));
    await phone.button('Drinks').waitFor();
    await visit('categories');
    await peek(phone, 'Drinks', 'category');
    await phone.tap(t('common.back'), t('common.more'), t('selection.start'), t('selection.all'));
    await visit('selection');
    await phone.tap(t('selection.actions'));
    await visit('selection-actions');
    await peek(phone, t('selection.setOffer'), 'offer');
    await phone.tap(t('reprice.title'), t('reprice.shift'));
    await phone.fill({ [t('reprice.byHowMuch')]: '15' });
    await visit('shift');
    await phone.tap(t('reprice.preview'));
    await visit('reprice');
    await peek(phone, t('common.back'), 'unsaved', t('leaving.discard'));
  }

  async function files(phone) {
    await phone.openList('Grocery');
    await phone.tap(t('exporting.title'));
    await visit('export');
    for (const format of ['pdf', 'xlsx', 'png']) {
      await phone.choose(t(`exporting.formats.${format}`));
      await peek(phone, new RegExp(t('exporting.preview')), `preview-${format}`, t('common.back'));
    }
    await phone.tap(t('common.back'), t('common.more'), t('importing.fromFile'));
    await visit('import');
    await phone.pickFile(t('importing.chooseFile'), {
      name: 'rates.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(CSV),
    });
    await phone.text(t('importing.columnsTitle')).waitFor();
    await visit('import-columns');
    await phone.tap(t('exporting.preview'));
    await visit('import-preview');
    await phone.tap(t('importing.importItems', { count: 2 }));
    await visit('import-done');
  }

  async function invoices(phone) {
    await phone.goTo(t('tabs.invoices'));
    await visit('invoices');
    await phone.tap(t('invoices.create'));
    await phone.search('toor');
    await phone.row('Toor Dal').click();
    await phone.search('');
    await phone.row('Badam 200').click({ clickCount: 2 });
    await phone.row('A very').click();
    await visit('picker');
    if (await phone.button(t('invoice.review')).isVisible()) await phone.tap(t('invoice.review'));
    await phone.button(/^Ravi Patil/).waitFor();
    await visit('checkout');
    await phone.tap(/^Ravi Patil/);
    for (const [name, label] of [
      ['checkout-lines', t('invoice.quantityOf', { name: 'Toor Dal' })],
      ['checkout-totals', t('invoice.discount')],
    ]) {
      await phone.field(label).evaluate((field) => field.scrollIntoView({ block: 'start' }));
      await visit(name);
    }
    await phone.button(t('invoice.freeLine')).last().click();
    await visit('free-line');
    await phone.tap(t('common.close'));
    await peek(phone, starting('invoice.issue'), 'confirm-issue', t('invoice.issueAs', { number: 'INV-0004' }));
    await phone.role('heading', 'INV-0004').waitFor();
    await visit('issued');
    await peek(phone, t('common.more'), 'issued-menu');
    await phone.tap(t('common.back'));

    await phone.goTo(t('tabs.settings'));
    await visit('settings');
    await peek(phone, starting('settings.profile'), 'shop-profile', t('common.back'));
    await peek(phone, starting('numbering.title'), 'numbering');
    await peek(phone, starting('shop.currency'), 'currency');
    await peek(phone, t('deletion.action'), 'delete-data', t('common.cancel'));
  }

  return { firstRun, lists, files, invoices };
}
