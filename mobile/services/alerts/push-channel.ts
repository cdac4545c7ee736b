import type { Offer } from '@partner/domain/contract/orders';
import mitt from 'mitt';
import type { Services, Unsubscribe } from '../types';

export type PushMessage = { kind: 'offer'; offer: Offer } | { kind: 'test'; title: string; body: string };

/** How alerts reach the app. A push vendor would be another implementation of this. */
export interface PushChannel {
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** Turns the socket's offers, and scripted test messages, into push messages. */
export function createLocalPushChannel(
  onEvent: Services['onEvent'],
): PushChannel & { script(message: PushMessage): void } {
  const messages = mitt<{ message: PushMessage }>();
  const script = (message: PushMessage) => messages.emit('message', message);
  let registration: Unsubscribe | undefined;
  return {
    script,
    async register() {
      registration ??= onEvent('offer:new', (offer) => script({ kind: 'offer', offer }));
    },
    onMessage(handler) {
      messages.on('message', handler);
      return () => messages.off('message', handler);
    },
  };
}
