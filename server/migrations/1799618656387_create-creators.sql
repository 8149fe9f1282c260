-- Up Migration

CREATE TABLE creators (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The device ID is a credential, so only its hash is stored.
  device_id_hash text NOT NULL UNIQUE,
  display_name text,
  is_moderator boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration

DROP TABLE creators;
