// Each record is stored whole, as JSON in `data`. The other columns are copies that queries need: see tables.js.
const recordTable = (name, columns = '') => `
  CREATE TABLE ${name} (
    id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL, ${columns} data TEXT NOT NULL
  );`;

const countNewItem = `
  INSERT INTO list_tallies (list_id, item_count, changed_at)
  SELECT new.list_id, 1, new.updated_at WHERE new.deleted = 0
  ON CONFLICT (list_id) DO UPDATE SET item_count = item_count + 1, changed_at = max(changed_at, new.updated_at);`;

export default `
  ${recordTable('shop_profiles', 'photo_hash TEXT,')}
  ${recordTable('series_holders')}
  ${recordTable('price_lists')}
  ${recordTable('categories', 'list_id TEXT,')}

  ${recordTable('items', 'list_id TEXT, category_id TEXT, sort_key TEXT, code_key TEXT, own_unit TEXT, photo_hash TEXT,')}
  CREATE INDEX items_in_order ON items (list_id, sort_key, id);
  CREATE INDEX items_by_category ON items (category_id, sort_key);
  CREATE INDEX items_by_code ON items (code_key, list_id) WHERE code_key IS NOT NULL;
  CREATE INDEX items_by_own_unit ON items (own_unit) WHERE own_unit IS NOT NULL;
  CREATE INDEX items_by_photo ON items (photo_hash) WHERE photo_hash IS NOT NULL;

  ${recordTable('customers', 'match_key TEXT, search_text TEXT,')}
  CREATE INDEX customers_by_key ON customers (match_key);
  CREATE INDEX customers_by_recency ON customers (updated_at, search_text);

  ${recordTable('invoices', 'status TEXT, series TEXT, sequence INTEGER, sort_key TEXT, search_text TEXT, photo_hash TEXT,')}
  CREATE INDEX invoices_in_order ON invoices (sort_key, status, search_text);
  CREATE INDEX invoices_by_number ON invoices (series, sequence);
  CREATE INDEX invoices_by_photo ON invoices (photo_hash) WHERE photo_hash IS NOT NULL;

  -- Tallies are kept by triggers, so that no screen has to count rows as it opens.
  CREATE TABLE list_tallies (list_id TEXT PRIMARY KEY, item_count INTEGER NOT NULL, changed_at INTEGER NOT NULL);
  CREATE TRIGGER tally_added_item AFTER INSERT ON items BEGIN ${countNewItem} END;
  CREATE TRIGGER tally_changed_item AFTER UPDATE ON items BEGIN
    UPDATE list_tallies SET item_count = item_count - 1, changed_at = max(changed_at, new.updated_at)
    WHERE list_id = old.list_id;
    ${countNewItem}
  END;

  CREATE TABLE invoice_tally (only_row INTEGER PRIMARY KEY, invoice_count INTEGER NOT NULL);
  CREATE TRIGGER tally_added_invoice AFTER INSERT ON invoices WHEN new.deleted = 0 BEGIN
    INSERT INTO invoice_tally VALUES (1, 1) ON CONFLICT (only_row) DO UPDATE SET invoice_count = invoice_count + 1;
  END;
  CREATE TRIGGER tally_changed_invoice AFTER UPDATE ON invoices WHEN new.deleted <> old.deleted BEGIN
    UPDATE invoice_tally SET invoice_count = invoice_count + old.deleted - new.deleted;
  END;

  CREATE TABLE sync_queue (type TEXT NOT NULL, id TEXT NOT NULL, refusal TEXT, PRIMARY KEY (type, id));

  -- One row for each photo file on this phone.
  CREATE TABLE photos (hash TEXT PRIMARY KEY, added_at INTEGER NOT NULL, remote_url TEXT, refusal TEXT);
  CREATE VIEW photos_in_use AS
    SELECT DISTINCT photo_hash AS hash FROM items WHERE photo_hash IS NOT NULL
    UNION SELECT photo_hash FROM shop_profiles WHERE photo_hash IS NOT NULL
    UNION SELECT DISTINCT photo_hash FROM invoices WHERE photo_hash IS NOT NULL;

  CREATE TABLE device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
