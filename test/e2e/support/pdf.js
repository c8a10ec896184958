import { execFileSync } from 'node:child_process';

const runPoppler = (command, ...args) => execFileSync(command, args, { encoding: 'utf8', maxBuffer: 2 ** 26 });

/** Returns the rows of a Poppler table, without its two header lines. */
const parseTable = (output) =>
  output
    .trim()
    .split('\n')
    .slice(2)
    .map((row) => row.trim().split(/\s+/));

/** Returns the text of each page. */
export const extractPdfPages = (path) => runPoppler('pdftotext', '-layout', path, '-').split('\f').slice(0, -1);

export const extractPdfText = (path) => extractPdfPages(path).join('\n');

export const readPdfInfo = (path) => runPoppler('pdfinfo', path);

export const listPdfFonts = (path) =>
  parseTable(runPoppler('pdffonts', path)).map(([name]) => name.replace(/^\w+\+/, ''));

export const countPdfImages = (path) => parseTable(runPoppler('pdfimages', '-list', path)).length;
