import { readFile } from 'node:fs/promises';

/** The app as its owner sees it: controls by role and label, on the screen or prompt that is in front. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  field(name) {
    return this.role('textbox', name);
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  /** The rows or cards whose text starts with `name`. */
  row(name) {
    return this.button(new RegExp(`^(\\S+ )?${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}.*[₹$]`));
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  choose(name) {
    return this.role('radio', name).click();
  }

  goTo(tab) {
    return this.role('tab', tab).click();
  }

  openList(name) {
    return this.button(new RegExp(`^${name} `))
      .first()
      .click();
  }

  search(query) {
    return this.role('searchbox').fill(query);
  }

  async fill(fields) {
    for (const [name, text] of Object.entries(fields)) await this.field(name).fill(text);
  }

  async pickDay(label, day) {
    await this.tap(new RegExp(`^${label}:`));
    await this.role('dialog').locator('input').fill(day);
    await this.tap('Done');
  }

  /** Taps a button that opens a file picker, and picks `file`: a path or `{name, mimeType, buffer}`. */
  async pickFile(buttonName, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(buttonName)]);
    await chooser.setFiles(file);
  }

  /** Taps a button and gives the file that comes out, as `{name, path, bytes}`. */
  async fileFrom(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 100_000 }),
      this.tap(buttonName),
    ]);
    const path = await download.path();
    return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
  }

  async signIn(server, email) {
    await this.fill({ 'E-mail': email });
    await this.tap('Send code');
    await this.fill({ 'Six-digit code': await server.codeFor(email) });
  }
}
