import * as Print from 'expo-print';
import { A4_POINTS } from '../documents/paper.js';
import { localFiles } from './localFiles.js';

// The paper is US Letter unless told. Only iOS reads `margins`; Android takes them from the page's own CSS.
function onA4(html) {
  const { width, height, margin } = A4_POINTS;
  return { html, width, height, margins: { top: margin, right: margin, bottom: margin, left: margin }, textZoom: 100 };
}

export const printer = {
  async toPdf(html) {
    const { uri } = await Print.printToFileAsync(onA4(html));
    return localFiles.take(uri);
  },

  /** Prints the finished PDF, so that paper and file are the same whatever the printer's defaults. */
  async print(html) {
    const { uri } = await Print.printToFileAsync(onA4(html));
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      // iOS rejects when the dialog is closed without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
