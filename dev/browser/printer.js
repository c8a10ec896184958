/** expo-print ignores its HTML in a browser, so PDFs come from dev/printer and printing from a hidden frame. */
export const createBrowserPrinter = (printerUrl) => ({
  async toPdf(html) {
    const response = await fetch(`${printerUrl}/pdf`, { method: 'POST', body: html });
    if (!response.ok) throw new Error(`The development printer failed: ${await response.text()}`);
    return new Uint8Array(await response.arrayBuffer());
  },

  async print(html) {
    document.getElementById('print-frame')?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: 'print-frame', title: 'Print', srcdoc: html });
    frame.style.cssText = 'position:fixed;visibility:hidden';
    await new Promise((onload) => document.body.append(Object.assign(frame, { onload })));
    await frame.contentDocument.fonts.ready;
    frame.contentWindow.print();
  },
});
