import { createRequire } from 'node:module';
import { join } from 'node:path';

// Both package.json files map #migrations, so this holds in the source and in the bundle.
const journal = createRequire(import.meta.url).resolve('#migrations/meta/_journal.json');

export const MIGRATIONS = { migrationsFolder: join(journal, '..', '..') };
