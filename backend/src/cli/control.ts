import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer, request, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import type { StaffRole } from '@partner/domain/rules/partners';
import { OperatorError } from '../config/operator-error.ts';
import { rootCause } from '../database/outage.ts';
import type { DataFolder } from './data-folder.ts';

/** What the `staff` command may ask of the service that holds the embedded database. */
export type StaffRequest =
  | { action: 'list' }
  | { action: 'add'; username: string; password: string; role: StaffRole }
  | { action: 'password'; username: string; password: string }
  | { action: 'disable'; username: string };

/** A socket's path may be only about 100 bytes long, so the process moves into the folder. */
function socketIn(folder: DataFolder): string {
  if (process.platform === 'win32') {
    return `\\\\.\\pipe\\partner-earnings-${createHash('sha256').update(folder.path).digest('hex')}`;
  }
  process.chdir(folder.path);
  return 'control.sock';
}

/** The socket file takes the process's umask, so only its owner can open it. */
export async function serveControl(
  folder: DataFolder,
  handle: (asked: StaffRequest) => Promise<string>,
): Promise<Server> {
  const server = createServer(async (incoming, response) => {
    try {
      response.end(JSON.stringify(await handle((await json(incoming)) as StaffRequest)));
    } catch (error) {
      response.writeHead(400).end(JSON.stringify(rootCause(error as Error).message));
    }
  });
  const socket = socketIn(folder);
  if (process.platform !== 'win32') rmSync(socket, { force: true });
  await once(server.listen(socket), 'listening');
  return server;
}

export async function askService(folder: DataFolder, asked: StaffRequest): Promise<string> {
  const call = request({ socketPath: socketIn(folder), method: 'POST', agent: false }).end(
    JSON.stringify(asked),
  );
  const [response] = (await once(call, 'response').catch(() => {
    throw new OperatorError(`${folder.path} is in use by a process that does not answer. Try again shortly.`);
  })) as [IncomingMessage];
  const answer = (await json(response)) as string;
  if (response.statusCode !== 200) throw new OperatorError(answer);
  return answer;
}
