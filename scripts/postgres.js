import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function programFolder() {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  if (!existsSync(DEBIAN_VERSIONS)) {
    throw new Error(
      'Install PostgreSQL (apt-get install postgresql), or name its bin folder in POSTGRES_BIN.',
    );
  }
  return join(DEBIAN_VERSIONS, String(Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number))), 'bin');
}

/** PostgreSQL refuses to run as root. */
function serverAccount() {
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL server on loopback, in a temporary folder. */
export async function startPostgres() {
  const programs = programFolder();
  const account = serverAccount();
  const folder = mkdtempSync(join(tmpdir(), 'partner-postgres-'));
  if (account) chownSync(folder, account.uid, account.gid);
  const run = (program, ...words) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...words], { cwd: folder, ...account });

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  await run(
    'initdb',
    '-U',
    'postgres',
    '--pwfile=password',
    '-A',
    'scram-sha-256',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  );

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const start = () => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const crash = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    crash,
    /** As a full disk would, for every process that the server has and will start. */
    async refuseWrites() {
      const [server] = readFileSync(join(folder, 'data/postmaster.pid'), 'utf8').split('\n');
      const children = readFileSync(`/proc/${server}/task/${server}/children`, 'utf8').match(/\d+/g);
      for (const pid of [server, ...children])
        // A child may have ended meanwhile.
        await promisify(execFile)('prlimit', [`--pid=${pid}`, '--fsize=0:'], { ...account }).catch(
          () => null,
        );
    },
    remove: () => crash().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}
