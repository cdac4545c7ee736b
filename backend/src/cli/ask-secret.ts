import { text } from 'node:stream/consumers';
import password from '@inquirer/password';
import { OperatorError } from '../config/operator-error.ts';

/** From the keyboard or a pipe, never from an argument, which other users of the machine can read. */
export async function askSecret(name: string, { twice }: { twice: boolean }): Promise<string> {
  const ask = (message: string) => password({ message }, { output: process.stderr });
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0] ?? '';
  const secret = await ask(`${name}:`);
  if (twice && (await ask(`${name} again:`)) !== secret) throw new OperatorError('The two did not match.');
  return secret;
}
