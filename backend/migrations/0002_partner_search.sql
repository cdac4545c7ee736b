-- Not pg_trgm: it is an extension that a server may lack, and in the C locale it skips Bengali letters.
CREATE FUNCTION trigrams(words text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
  SELECT array(SELECT substr(lower(words), n, 3) FROM generate_series(1, length(words) - 2) n)
$$;
--> statement-breakpoint
CREATE INDEX partner_search ON partners
  USING gin (trigrams(coalesce(name, '') || ' ' || phone || ' ' || coalesce(vehicle_number, '')))
  WITH (fastupdate = off);
--> statement-breakpoint
-- ANALYZE would compute the expression for every sampled row, and block the embedded database meanwhile.
ALTER INDEX partner_search ALTER COLUMN 1 SET STATISTICS 0;
