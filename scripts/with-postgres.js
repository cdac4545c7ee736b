// Runs a command with TEST_DATABASE_URL naming a PostgreSQL server that lasts as long as the command.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres.js';

const [command, ...words] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/with-postgres.js <command> [arguments]');
  process.exit(2);
}

const postgres = await startPostgres();
try {
  const child = spawn(command, words, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await postgres.remove();
}
