CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The ledger is append-only';
END $$;
--> statement-breakpoint
-- Only the free-text reason may change, which erasure blanks.
CREATE TRIGGER ledger_is_append_only
  BEFORE DELETE OR UPDATE OF id, partner_id, line, type, amount, balance_after, source, week_start, created_at ON ledger
  FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
-- Every ping rewrites a row here, and free space lets the new version stay on its page.
ALTER TABLE positions SET (fillfactor = 50);
