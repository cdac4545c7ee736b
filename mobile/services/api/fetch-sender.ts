import type { HttpAnswer, HttpRequest } from '../device';

export async function sendByFetch({ url, ...init }: HttpRequest): Promise<HttpAnswer> {
  const response = await fetch(url, init);
  return { status: response.status, body: await response.text() };
}
