import { readFile } from 'node:fs/promises';

const DOWNLOAD_TIMEOUT_MS = 300_000;

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');

/** Page object for the app. Locators match by role and accessible name, in the topmost screen or dialog. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(name) {
    return this.getByRole('textbox', name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  /** Locates the item rows or cards whose accessible name starts with `namePrefix` and contains a price. */
  getRow(namePrefix) {
    return this.getButton(new RegExp(`^(Photo )?${escapeRegExp(namePrefix)}.*[₹$]`));
  }

  /** Returns the texts of `locator` from top to bottom. FlashList recycles rows, so DOM order differs. */
  readTextsInVisualOrder(locator) {
    return locator.evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((element) => element.innerText.replace(/\s+/g, ' ').trim()),
    );
  }

  async tapButtons(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  selectOption(name) {
    return this.getByRole('radio', name).first().click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  openList(name) {
    return this.getButton(new RegExp(`^${escapeRegExp(name)} `))
      .first()
      .click();
  }

  enterQuery(query) {
    return this.getByRole('searchbox').fill(query);
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  async selectDate(label, isoDate) {
    await this.tapButtons(new RegExp(`^${label}:`));
    await this.getByRole('dialog').locator('input').fill(isoDate);
    await this.tapButtons('Done');
  }

  /** `file` is a path or `{name, mimeType, buffer}`. */
  async uploadFile(buttonName, file) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButtons(buttonName)]);
    await fileChooser.setFiles(file);
  }

  /** Returns the file that the button produces, as `{name, path, bytes}`. */
  async downloadFile(buttonName) {
    const downloadEvent = this.page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS });
    const [download] = await Promise.all([downloadEvent, this.tapButtons(buttonName)]);
    const path = await download.path();
    return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
  }

  async signIn(server, email) {
    await this.fillFields({ 'E-mail': email });
    await this.tapButtons('Send code');
    await this.getField('Six-digit code').waitFor();
    await this.fillFields({ 'Six-digit code': await server.codeFor(email) });
  }
}
