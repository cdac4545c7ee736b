import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/**
 * Stands in for Kannel's `sendsms`: a GET with username, password, to and text, answered with 202 when the
 * text is accepted, 403 for wrong credentials, 400 without a receiver and 503 while it cannot send.
 */
export async function startSmsGateway() {
  const server = createServer((request, response) => {
    const query = new URL(request.url ?? '', 'http://gateway').searchParams;
    const reply = (status: number, text: string) => void response.writeHead(status).end(text);
    if (query.get('password') !== 'gateway-secret') return reply(403, 'Authorization failed for sendsms');
    if (!/^\+?\d+$/.test(query.get('to') ?? '')) return reply(400, 'Missing receiver number, rejected');
    if (gateway.behaviour === 'failing') return reply(503, 'Temporal failure, try again later.');
    if (gateway.behaviour === 'dropping') return void response.destroy();
    gateway.texts.push({ to: query.get('to')!, text: query.get('text')! });
    if (gateway.behaviour === 'working') reply(202, '0: Accepted for delivery');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const gateway = {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=partner&password=gateway-secret&charset=UTF-8&to={phone}&text={text}`,
    /** A `slow` gateway takes the text and never answers. */
    behaviour: 'working' as 'working' | 'slow' | 'failing' | 'dropping',
    texts: [] as { to: string; text: string }[],
    textsTo: (phone: string) => gateway.texts.filter(({ to }) => to.endsWith(phone)).map(({ text }) => text),
    lastCode: (phone: string) => /\d{6}/.exec(gateway.textsTo(phone).at(-1) ?? '')?.[0] ?? '',
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return gateway;
}
