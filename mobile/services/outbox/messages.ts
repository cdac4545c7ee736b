import { isRefusal, receipt, type ErrorCode } from '../api/api-error';
import { ignore } from '../ignore';
import type { Scope } from '../scope';
import type { QueuedMessage } from '../state';
import type { Services } from '../types';
import { createLane } from './lane';

const PATH = '/support/messages';

type StoredMessage = Omit<QueuedMessage, 'imageUri' | 'state'> & { hasPhoto: boolean };
const NONE: StoredMessage[] = [];

/** Chat has a lane of its own, so that a slow photo never holds up a delivery's steps. */
export async function openMessages({ store, shelf, api, clock, timers, device, emit }: Scope) {
  const record = shelf.value('messages', NONE);
  await record.load();
  const photoUris = new Map<string, string | null>();
  for (const { id, hasPhoto } of record.get()) if (hasPhoto) photoUris.set(id, await device.photos.open(id));
  let stalled = false;

  function publish() {
    const messages = record.get().map(({ hasPhoto, ...message }): QueuedMessage => ({
      ...message,
      imageUri: (hasPhoto && photoUris.get(message.id)) || null,
      state: message.refusal ? 'refused' : stalled ? 'waiting' : 'sending',
    }));
    store.setState({ messages });
  }

  function set(messages: StoredMessage[]) {
    record.set(messages);
    publish();
  }

  const mark = (id: string, refusal: ErrorCode | null) =>
    set(record.get().map((message) => (message.id === id ? { ...message, refusal } : message)));

  async function remove(id: string) {
    set(record.get().filter((message) => message.id !== id));
    await record.saved();
    if (photoUris.delete(id)) await device.photos.discard(id).catch(ignore);
  }

  function post({ id: key, body, orderId }: StoredMessage): Promise<object> {
    const uri = photoUris.get(key);
    const fields: Record<string, string> = orderId ? { body, orderId } : { body };
    return uri
      ? api.upload(PATH, { fields, file: { field: 'image', uri }, key })
      : api.post(PATH, fields, { key });
  }

  const lane = createLane(timers, async () => {
    await record.saved().catch(ignore);
    const message = record.get().find(({ refusal }) => !refusal);
    if (!message) return 'done';
    if (message.hasPhoto && !photoUris.get(message.id)) {
      mark(message.id, 'not_found');
      return 'more';
    }
    try {
      emit('messageSent', receipt(await post(message)));
    } catch (error) {
      stalled = !isRefusal(error);
      mark(message.id, isRefusal(error) ? error.code : null);
      if (stalled) throw error;
      return 'more';
    }
    stalled = false;
    await remove(message.id).catch(ignore);
    return 'more';
  });

  const actions: Omit<Services['messages'], 'onSent'> = {
    async send({ body, orderId = null, imageUri }) {
      const id = device.newId();
      if (imageUri) {
        await device.photos.keep(id, imageUri);
        photoUris.set(id, await device.photos.open(id));
      }
      const hasPhoto = Boolean(imageUri);
      set([...record.get(), { id, body, orderId, hasPhoto, writtenAt: clock.now(), refusal: null }]);
      try {
        await record.saved();
      } catch (error) {
        await remove(id).catch(ignore);
        throw error;
      }
      lane.kick();
    },
    async retry(id) {
      stalled = false;
      mark(id, null);
      await lane.run().catch(ignore);
    },
    discard: remove,
  };

  publish();
  return { lane, actions, discardAll: () => Promise.all(record.get().map(({ id }) => remove(id))) };
}
