import { clean, refused, type Parsed } from './parsed.ts';

const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export function parseUsername(text: string): Parsed<string> {
  const username = text.trim().toLowerCase();
  if (username === '') return refused('required');
  return /^[a-z\d][a-z\d._@-]{1,59}$/.test(username) ? clean(username) : refused('not_a_username');
}

export function parseNewPassword(password: string): Parsed<string> {
  if (password.length > MAX_PASSWORD_LENGTH) return refused('too_long');
  return password.length < MIN_PASSWORD_LENGTH ? refused('short_password') : clean(password);
}
