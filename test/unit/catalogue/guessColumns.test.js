import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guessColumns } from '../../../core/catalogue/guessColumns.js';
import { openWorkbook } from '../../../core/catalogue/openWorkbook.js';
import { csv } from './files.js';

const layoutOf = (lines, options) => guessColumns(openWorkbook(csv(...lines)).sheets[0], options);
const guessesOf = ({ columns }) => columns.map(({ field, unsure }) => `${field ?? '-'}${unsure ? '?' : ''}`).join(' ');

// The expected fields come first: "-" is a column left out, and "?" marks a guess to check.
const KINDS = {
  'a billing app with HSN codes and a minimum stock': [
    'name code - mrp sellPrice costPrice stock - - unit -',
    'Item name*,Item code,HSN Code,Default Mrp,Sale price,Purchase price,Current stock quantity,Minimum stock quantity,Tax Rate,Base Unit (x),Secondary Unit (y)',
    'Pen,P1,96081019,10,9,7,40,5,18,BOX,PIECES',
  ],
  'a chemist’s program': [
    'name packSize costPrice mrp sellPrice',
    'PRODUCT NAME,PACKING,P.Rate,M.R.P.,S.Rate',
    "Dolo 650,15'S,22,33.6,31",
  ],
  'accounts software': [
    '- name code - description sellPrice costPrice unit stock',
    'Item ID,Item Name,SKU,HSN/SAC,Description,Rate,Purchase Rate,Usage unit,Stock On Hand',
    '460000000012,Pen,P1,9608,Blue,INR 9.00,INR 7.00,pcs,4',
  ],
  'a till with several shops': [
    'code? name - sellPrice? - stock -',
    'SKU,Name,Barcode,Price [Main],Price [Branch],In stock [Main],Low stock [Main]',
    '1001,Tea,89012345,10,12,5,1',
    '1002,Dal,,20,22,5,1',
  ],
  'a list price beside a discounted price': [
    'name mrp? sellPrice? packSize?',
    'Name,Price,DiscountedPrice,Quantity',
    'Badam,451,329,500 gm',
  ],
  'a market’s three prices': ['name - - sellPrice?', 'Product,Max Price,Min Price,Avg Price', 'आलु,५१,४८,४९.६७'],
  'a quantity that counts stock': ['name stock? sellPrice', 'item_name,qty,selling_price (₹)', 'Pen,40,9'],
  'a discount that is already in the price': ['name mrp -? sellPrice', 'Item,MRP,Disc %,Rate', 'Pen,10,10,9'],
  'a discount to take off the price': ['name sellPrice offerPercent?', 'Item,Rate,Discount', 'Pen,10,10%'],
  'only a description and an MRP': ['- name? sellPrice?', 'S.No,Description,MRP', '1,Pen,10'],
  'a quantity that is a weight': ['name weight? unit sellPrice', 'Item,Qty,Unit,Price', 'Tea,250,gm,90'],
  'a web shop with a yes-or-no stock column': ['name - stock sellPrice', 'Name,In stock?,Stock,Price', 'Cap,1,,18'],
  'a price revision': ['name - sellPrice?', 'Item,Price,New Price', 'Tea,12,10'],
  'Hindi headers': ['- name unit sellPrice', 'क्रम,सामान का नाम,इकाई,भाव', '१,चीनी,किलो,४४'],
  'headers in an unknown language': ['name? sellPrice?', 'பொருள்,விலை', 'அரிசி,60', 'பருப்பு,120'],
  'no header': ['- code? name? unit? sellPrice?', '1,8901234567890,Sugar,kg,44', '2,8901234567891,Soap,Nos,30'],
};

for (const [kind, [expected, ...lines]] of Object.entries(KINDS)) {
  test(`guesses the columns of ${kind}`, () => assert.equal(guessesOf(layoutOf(lines)), expected));
}

test('finds the header under titles, and shows up to three different samples', () => {
  const layout = layoutOf(['Price list', 'Phone,9820012345', '', 'Item,Rate', 'A,1', 'B,1', 'C,2', 'D,2']);
  assert.equal(layout.headerRow, 4);
  assert.deepEqual(
    layout.columns.map(({ samples }) => samples.join()),
    ['A,B,C', '1,2'],
  );
});

test('takes no item for a header', () => {
  assert.equal(layoutOf(['Asha Stores', 'Tea,10', 'Dal,20']).headerRow, 0);
  assert.equal(layoutOf(['Haircut,Gents,100', 'Visit charge,Service,200', 'Shampoo,Pack,50']).headerRow, 0);
});

test('reads the app’s own labels in any language', () => {
  const vocabulary = { headers: { name: ['பொருள்'], sellPrice: ['விலை'] } };
  assert.equal(guessesOf(layoutOf(['விலை,பொருள்', '60,அரிசி'], { vocabulary })), 'sellPrice name');
});
