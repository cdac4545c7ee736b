import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { everyRow } from '../../test/every-row.ts';
import { openBlankDatabase } from '../../test/test-database.ts';
import { partnerMatches } from '../partners/partner-search.ts';
import { partners } from '../partners/partners.table.ts';
import { readArchive } from './archive.ts';
import { restore } from './restore.ts';

// Each archive is that release's own backup of its demo. A restore loads it at its format, then migrates it.
test.for(['0.1.0'])('the data of release %s opens whole', async (release) => {
  const archive = await readArchive(
    join(import.meta.dirname, `../../test/released/${release}.age`),
    'sample archive',
  );
  const database = await openBlankDatabase();
  onTestFinished(() => database.close());
  await restore(database.db, archive, () => undefined);

  const tables = await everyRow(database.db);
  for (const { name, rows } of archive.manifest.tables)
    if (name !== 'restores') expect(tables[name], name).toHaveLength(rows);
  expect(tables.ledger.length).toBeGreaterThan(100);
  for (const { id, name } of tables.partners) {
    const lines = tables.ledger.filter(({ partner_id }) => partner_id === id).sort((a, b) => a.line - b.line);
    expect(lines.reduce((sum, { amount }) => sum + amount, 0)).toBe(lines.at(-1)?.balance_after ?? 0);
    expect(
      await database.db.select({ id: partners.id }).from(partners).where(partnerMatches(name)),
    ).toContainEqual({ id });
  }
});
