-- Up Migration

-- A term such as one or two CJK characters, an emoji or a punctuation mark has no trigram. This
-- lists the characters and pairs of characters of a text that are not just ASCII letters and digits.
CREATE FUNCTION list_short_grams(content text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 2000 AS $$
  SELECT CASE WHEN content !~ '[^a-z0-9 ]' THEN '{}' ELSE ARRAY(
    SELECT gram
    FROM generate_series(1, length(content)) AS start, (VALUES (1), (2)) AS lengths (gram_length),
      substr(content, start, gram_length) AS gram
    WHERE gram ~ '[^a-z0-9]' AND gram NOT LIKE '% %'
  ) END
$$;
-- The index is not partial, because the planner ignores the statistics of a partial index.
CREATE INDEX worlds_short_grams_index ON worlds USING gin (list_short_grams(search_text));

-- Down Migration

DROP INDEX worlds_short_grams_index;
DROP FUNCTION list_short_grams;
