-- Up Migration

-- The ids whose files may exist without a row in worlds: uploads in progress and deleted worlds.
CREATE TABLE unreferenced_files (
  world_id uuid PRIMARY KEY,
  -- Until then an upload may insert its world. Null once the files are due for deletion.
  reserved_until timestamptz
);

CREATE FUNCTION record_unreferenced_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unreferenced_files (world_id) VALUES (OLD.id);
  RETURN NULL;
END
$$;
CREATE TRIGGER worlds_files_trigger AFTER DELETE ON worlds
  FOR EACH ROW EXECUTE FUNCTION record_unreferenced_files();

-- Down Migration

DROP TRIGGER worlds_files_trigger ON worlds;
DROP FUNCTION record_unreferenced_files;
DROP TABLE unreferenced_files;
