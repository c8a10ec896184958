-- Up Migration

-- Every time is in milliseconds since 1970. Keys compare as bytes, whatever the database's locale.

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text COLLATE "C" NOT NULL UNIQUE,
  -- A device's position in this list is its invoice letter, so the list only grows.
  device_ids text[] NOT NULL,
  last_stamp bigint NOT NULL DEFAULT 0
);

-- A session without an owner tells its phone that the account was deleted.
CREATE TABLE sessions (
  token_hash text COLLATE "C" PRIMARY KEY,
  owner_id uuid REFERENCES accounts ON DELETE SET NULL
);
CREATE INDEX sessions_by_owner ON sessions (owner_id);

CREATE TABLE records (
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  stamp bigint NOT NULL,
  updated_at bigint NOT NULL,
  type text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  device_id text NOT NULL,
  -- Not jsonb, which refuses the escapes for NUL and half a surrogate pair that an unknown field may hold.
  body text NOT NULL,
  PRIMARY KEY (owner_id, type, id)
);
-- Every stamp is above 0. The condition keeps the planner from using this index to find a record by its id.
CREATE UNIQUE INDEX records_by_stamp ON records (owner_id, stamp) WHERE stamp > 0;

CREATE TABLE photos (
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  hash text COLLATE "C" NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (owner_id, hash)
);
-- A JPEG does not compress further.
ALTER TABLE photos ALTER bytes SET STORAGE EXTERNAL;

-- The keys of the next two tables are HMACs, so neither holds an e-mail or IP address.
CREATE TABLE sign_in_codes (
  address_key text COLLATE "C" PRIMARY KEY,
  code_hash text NOT NULL,
  expires_at bigint NOT NULL,
  failures integer NOT NULL DEFAULT 0,
  failures_expire_at bigint NOT NULL DEFAULT 0
);
CREATE INDEX sign_in_codes_by_expiry ON sign_in_codes (expires_at);

CREATE TABLE request_counts (
  key text COLLATE "C" PRIMARY KEY,
  count integer NOT NULL,
  expires_at bigint NOT NULL
);
CREATE INDEX request_counts_by_expiry ON request_counts (expires_at);
