import mitt from 'mitt';
import { expect, it } from 'vitest';
import { serverEvents } from '../realtime/server-events';
import type { AppEvents } from '../scope';
import { createLocalPushChannel, type PushMessage } from './push-channel';

it("passes on the socket's offers once registered, and scripted messages, until unsubscribed", async () => {
  const socket = mitt<AppEvents>();
  const channel = createLocalPushChannel(serverEvents(socket));
  const heard: PushMessage[] = [];
  const unsubscribe = channel.onMessage((message) => heard.push(message));

  socket.emit('server', { name: 'offer:new', payload: { id: 'too early' } });
  await channel.register();
  await channel.register();
  socket.emit('server', { name: 'offer:new', payload: { id: 'a' } });
  socket.emit('server', { name: 'offer:closed', payload: { id: 'a' } });
  channel.script({ kind: 'test', title: 'Test', body: 'Can you hear this?' });
  unsubscribe();
  socket.emit('server', { name: 'offer:new', payload: { id: 'too late' } });

  expect(heard).toEqual([
    { kind: 'offer', offer: { id: 'a' } },
    { kind: 'test', title: 'Test', body: 'Can you hear this?' },
  ]);
});
