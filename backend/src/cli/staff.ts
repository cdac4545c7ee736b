import type { INestApplication } from '@nestjs/common';
import { StaffCommands } from '../accounts/staff-commands.service.ts';
import { OperatorError } from '../config/operator-error.ts';
import { Refusal } from '../common/refusal.ts';
import { configFrom } from '../config/environment.ts';
import { ServiceLog } from '../server/log.ts';
import { createServer } from '../server/server.ts';
import { askService, type StaffRequest } from './control.ts';
import { Storage } from './storage.ts';

async function apply(commands: StaffCommands, asked: StaffRequest): Promise<string> {
  switch (asked.action) {
    case 'list': {
      const rows = (await commands.list()).map(({ username, role, disabled }) =>
        [username, role, disabled ? 'disabled' : 'active'].join('\t'),
      );
      return rows.join('\n') || 'There are no staff accounts.';
    }
    case 'add':
      await commands.add(asked.username, asked.password, asked.role);
      return `Added ${asked.username} as ${asked.role}.`;
    case 'password':
      await commands.resetPassword(asked.username, asked.password);
      return `Set the password of ${asked.username}.`;
    case 'disable':
      await commands.disable(asked.username);
      return `Disabled ${asked.username}.`;
  }
}

export function runStaffRequest(app: INestApplication, asked: StaffRequest): Promise<string> {
  return apply(app.get(StaffCommands), asked).catch((error: unknown) => {
    throw error instanceof Refusal ? new OperatorError(error.answer.message) : error;
  });
}

export async function staff(data: string, asked: StaffRequest): Promise<string> {
  const storage = new Storage(data);
  // Only the first admin may start a new database; for the rest, a missing one is a mistyped --data.
  if (asked.action !== 'add') storage.requireDatabase();
  const database = await storage.tryOpen();
  if (!database) return askService(storage.folder, asked);
  try {
    await database.migrate();
    const { environment } = storage;
    const config = configFrom(environment, {
      ...(await storage.claim(database.db, 'serve')),
      samples: false,
    });
    // The whole service, unheard, so that ending a session also drops its sockets in running processes.
    const { app, stop } = await createServer({ config, database, environment, log: new ServiceLog('error') });
    return await runStaffRequest(app, asked).finally(stop);
  } finally {
    await database.close();
  }
}
