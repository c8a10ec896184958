// Everything that needs the xlsx library. Screens reach it only through `import()`, so the app starts without it.
export { guessColumns, IMPORT_FIELDS } from '@rateleaf/core/catalogue/guessColumns.js';
export { openWorkbook } from '@rateleaf/core/catalogue/openWorkbook.js';
export { planImport } from '@rateleaf/core/catalogue/planImport.js';
export { readRows } from '@rateleaf/core/catalogue/readRows.js';
export { priceListWorkbook } from './priceList/priceListWorkbook.js';
