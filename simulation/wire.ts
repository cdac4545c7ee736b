import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { HOUR, MINUTE, SECOND } from '@partner/domain/rules/time';
import { createApp } from '../backend/src/app.ts';
import { Config } from '../backend/src/config/config.ts';
import { securityHeaders } from '../backend/src/server/headers.ts';
import { DROP, PICKUP } from '../backend/test/actors.ts';
import { Courier } from './courier.ts';
import { createDice } from './dice.ts';
import { Office } from './office.ts';
import { Phone } from './phone.ts';
import { createWorld } from './world.ts';

const SHIFT_MS = 8 * HOUR;
const TICK_MS = 10 * SECOND;
/** 18 km/h. */
const METRES_A_TICK = 50;
const WAIT_BETWEEN_ORDERS_MS = 3 * MINUTE;

// Loopback has neither TLS nor real packets, so these are added by arithmetic.
/** A TLS record, its TCP/IP header, and the packet that acknowledges it. */
const BYTES_A_MESSAGE = 22 + 52 + 52;
const BYTES_A_HANDSHAKE = 6000;
/** Assumes that the HTTP connection is made anew this often. */
const HANDSHAKE_EVERY_MS = 10 * MINUTE;
/** Socket.IO's ping and pong, with their WebSocket frames. */
const KEEP_ALIVE_BYTES = 3 + 7;

async function countingProxy(port: number) {
  const counted = { bytes: 0, messages: 0 };
  const sockets: Socket[] = [];
  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({ port, host: '127.0.0.1', noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.push(from);
      from.on('error', () => to.destroy()).pipe(to);
      from.on('data', ({ length }) => {
        counted.bytes += length;
        counted.messages++;
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    counted,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      for (const socket of sockets) socket.destroy();
      server.close();
    },
  };
}

/** One partner's busy 8-hour shift, without map tiles or the screens' own queries. */
export async function measureWire({ pocketed }: { pocketed: boolean }) {
  const world = await createWorld({ mode: 'serve' });
  const { service } = world;
  const port = Number(new URL(service.url).port);
  // The served backend's security headers are a good part of each answer, and the test one has none.
  const parts = { config: service.app.get(Config), database: service.database, clock: service.clock };
  await service.app.close();
  service.app = await createApp({ ...parts, front: securityHeaders });
  await service.app.listen(port, '127.0.0.1');
  const proxy = await countingProxy(port);
  const phone = new Phone(world, PICKUP, proxy.url);
  try {
    const partner = await service.partner();
    const office = new Office(world, createDice(1));
    const courier = new Courier(partner.id, phone, createDice(1), office.codes);
    await phone.launch();
    await phone.signIn(partner);

    let idleMs = 0;
    for (let elapsed = 0; elapsed < SHIFT_MS; elapsed += TICK_MS) {
      idleMs = phone.state.delivery ? 0 : idleMs + TICK_MS;
      const isOutward = office.orders.size % 2 === 0;
      if (idleMs === WAIT_BETWEEN_ORDERS_MS)
        await office.enter(isOutward ? PICKUP : DROP, isOutward ? DROP : PICKUP);
      courier.act(METRES_A_TICK);
      await world.settle();
      if (pocketed) phone.pocket();
      await world.pass(TICK_MS, TICK_MS);
    }

    const { keepAlives } = phone.radio;
    const payloadBytes = proxy.counted.bytes + keepAlives * KEEP_ALIVE_BYTES;
    const packets = (proxy.counted.messages + keepAlives * 2) * BYTES_A_MESSAGE;
    return {
      pocketed,
      deliveries: [...courier.shown.values()].filter(({ status }) => status === 'delivered').length,
      pings: courier.pings.size,
      payloadBytes,
      wireBytes: payloadBytes + packets + (SHIFT_MS / HANDSHAKE_EVERY_MS) * BYTES_A_HANDSHAKE,
    };
  } finally {
    phone.kill();
    proxy.close();
    await service.close();
  }
}
