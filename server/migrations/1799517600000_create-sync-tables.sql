-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  install_id_hash text NOT NULL UNIQUE,
  change_sequence bigint NOT NULL DEFAULT 0,
  last_request_date date NOT NULL
);

CREATE TABLE records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  record_key text NOT NULL,
  rev integer NOT NULL,
  change_sequence bigint NOT NULL,
  -- JSON as text, because jsonb rejects the escapes for NUL and lone surrogates.
  content text NOT NULL,
  PRIMARY KEY (account_id, record_key),
  UNIQUE (account_id, change_sequence)
);

CREATE TABLE accepted_mutations (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  mutation_id uuid NOT NULL,
  rev integer NOT NULL,
  accepted_date date NOT NULL,
  PRIMARY KEY (account_id, mutation_id)
);

CREATE TABLE logos (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  remote_key text NOT NULL,
  mime_type text NOT NULL,
  content bytea NOT NULL
);

-- Down Migration

DROP TABLE logos, accepted_mutations, records, accounts;
