import { utils, write } from 'xlsx';

const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** A `priceListTable` as XLSX bytes. Text goes in text cells, so it is never a formula and a code keeps its zeros. */
export function priceListWorkbook({ columns, rows }, { t, dateFormat }) {
  const cells = {
    text: (value) => ({ t: 's', v: value, z: '@' }),
    number: (value) => ({ t: 'n', v: value }),
    money: (minor) => ({ t: 'n', v: minor / 100, z: '0.00' }),
    day: (day) => ({ t: 'n', v: (Date.parse(day) - SPREADSHEET_EPOCH) / DAY_MS, z: dateFormat.toLowerCase() }),
  };
  const body = rows.map((row) =>
    row.map((value, index) => (value === null ? undefined : cells[columns[index].kind](value))),
  );
  const sheet = {
    '!data': [columns.map(({ label }) => cells.text(label)), ...body],
    '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 }),
    '!cols': columns.map(({ characters }) => ({ wch: characters })),
  };
  // Some phone viewers show text only from the shared string table.
  return new Uint8Array(
    write(utils.book_new(sheet, t('documents.priceList')), { type: 'array', bookSST: true, compression: true }),
  );
}
