import type { Emitter } from 'mitt';
import type { StoreApi } from 'zustand/vanilla';
import type { Alerts } from './alerts/alerts';
import type { Device } from './device';
import type { Access } from './session/access';
import type { Notice, PartnerSlice } from './state';
import type { Shelf } from './storage/shelf';
import type { ServerClock } from './time/server-clock';
import type { Timers } from './time/timers';
import type { Api } from './types';

export type AppEvents = {
  notice: Notice;
  server: { name: string; payload: unknown };
  messageSent: unknown;
};

/** What lasts as long as the app runs, whoever is signed in. */
export interface Foundation {
  device: Device;
  timers: Timers;
  clock: ServerClock;
  /** Asks the server for the time if the phone's clock may have been changed since it last did. */
  checkClock(): Promise<void>;
  alerts: Alerts;
  emit: Emitter<AppEvents>['emit'];
}

/** What belongs to one signed-in partner. Nothing here is shared with the next. */
export interface Scope extends Foundation {
  store: StoreApi<PartnerSlice>;
  shelf: Shelf;
  access: Access;
  api: Api;
}

export const NO_PARTNER: PartnerSlice = {
  partner: null,
  connection: 'connecting',
  switching: null,
  offer: null,
  delivery: null,
  outcome: null,
  lastOrder: null,
  returnOrder: null,
  position: null,
  readiness: [],
  queuedActions: 0,
  queuedPings: 0,
  messages: [],
  demo: null,
};
