#!/usr/bin/env node
import { STAFF_ROLES, type StaffRole } from '@partner/domain/rules/partners';
import { Command, InvalidArgumentError, Option } from 'commander';
import product from '../../../package.json' with { type: 'json' };
import { OperatorError } from '../config/operator-error.ts';
import { describeError } from '../server/log.ts';
import { askSecret } from './ask-secret.ts';
import type { StaffRequest } from './control.ts';

const LOOPBACK = '127.0.0.1';

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(text);
}

const portOption = () =>
  new Option('--port <number>', 'port to listen on; 0 takes a free one')
    .env('PORT')
    .argParser(parsePort)
    .default(3000);
const dataOption = (folder = 'data') =>
  new Option('--data <folder>', 'folder of the secret key and the embedded database').default(folder);

const program = new Command('partner-earnings')
  .description(product.description)
  .version(product.version)
  .showHelpAfterError('Add --help to see the options.');

program
  .command('demo')
  .description('run with sample partners and orders; partner code 123456, staff admin / demo')
  .addOption(portOption())
  .addOption(dataOption('demo-data'))
  .option('--lan', 'let other devices on this network connect')
  .option('--empty', 'leave out all samples')
  .action(async ({ port, data, lan, empty }: { port: number; data: string; lan?: true; empty?: true }) => {
    const { serve } = await import('./serve.ts');
    await serve({ mode: 'demo', samples: !empty, host: lan ? '0.0.0.0' : LOOPBACK, port, data });
  });

program
  .command('serve')
  .description('run the real service')
  .addOption(portOption())
  .addOption(dataOption())
  .option('--host <address>', 'address to listen on', LOOPBACK)
  .action(async (options: { port: number; data: string; host: string }) => {
    const { serve } = await import('./serve.ts');
    await serve({ mode: 'serve', samples: false, ...options });
  });

const staffCommands = program
  .command('staff')
  .description('manage staff accounts, also while the service runs')
  .addOption(dataOption())
  .configureHelp({ showGlobalOptions: true });
const askPassword = () => askSecret('Password', { twice: true });

async function runStaff(asked: StaffRequest): Promise<void> {
  const { staff } = await import('./staff.ts');
  console.log(await staff(staffCommands.opts<{ data: string }>().data, asked));
}

staffCommands
  .command('list')
  .description('list the accounts')
  .action(() => runStaff({ action: 'list' }));

staffCommands
  .command('add <username>')
  .description('add an account; asks for its password, or reads it from stdin')
  .addOption(
    new Option('--role <role>', 'what the account may do').choices(STAFF_ROLES).makeOptionMandatory(),
  )
  .action(async (username: string, { role }: { role: StaffRole }) =>
    runStaff({ action: 'add', username, role, password: await askPassword() }),
  );

staffCommands
  .command('password <username>')
  .description('set a new password, end the sessions and enable the account')
  .action(async (username: string) =>
    runStaff({ action: 'password', username, password: await askPassword() }),
  );

staffCommands
  .command('disable <username>')
  .description('lock an account and end its sessions')
  .action((username: string) => runStaff({ action: 'disable', username }));

program
  .command('backup <file>')
  .description(
    'write one encrypted archive, also while the service runs; asks for a passphrase, or reads it from stdin',
  )
  .addOption(dataOption())
  .action(async (file: string, { data }: { data: string }) => {
    const { backupCommand } = await import('./backup.ts');
    console.log(await backupCommand(file, data));
  });

program
  .command('restore <file>')
  .description('load an archive into a new data folder, or into the empty database at DATABASE_URL')
  .addOption(dataOption())
  .action(async (file: string, { data }: { data: string }) => {
    const { restoreCommand } = await import('./restore.ts');
    console.log(await restoreCommand(file, data));
  });

/** Node's own report would print a failed query's values. */
function fail(error: unknown): never {
  const { message, stack = '' } =
    error instanceof OperatorError ? { message: error.message } : describeError(error);
  console.error(`${message}\n${stack}`.trimEnd());
  process.exit(1);
}

// Whatever a command creates (key, database, socket, archive) is for its owner alone.
process.umask(0o077);
process.on('uncaughtException', fail);
// A log file on a full disk must not stop the service.
process.stderr.on('error', () => undefined);
program.parseAsync().then(() => process.exit(0), fail);
