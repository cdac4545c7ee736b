import type { Point } from '@partner/domain/rules/geo';
import type { PING_EVERY_MS } from '@partner/domain/rules/pings';
import type { LocationProblem, Preferences, ReadinessProblem } from './state';
import type { PhoneBrand, Unsubscribe, Upload } from './types';

export interface TimeSource {
  /** The phone's clock, which may be wrong and may be changed. */
  wall(): number;
  /** Never set by anyone, but it can stand still while the phone sleeps. */
  steady(): number;
  after(ms: number, run: () => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface SecretStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PhotoStorage {
  /** Copies a picked photo to where the system will not clean it up. */
  keep(id: string, uri: string): Promise<void>;
  open(id: string): Promise<string | null>;
  discard(id: string): Promise<void>;
  /** Forgets the pictures that screens have shown. */
  clearCache(): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpAnswer {
  status: number;
  body: string;
}

export interface LinkListener {
  opened(): void;
  event(name: string, payload: unknown): void;
  /** The server's keep-alive arrived. */
  alive(): void;
  /** `reason` is the refusal's code when the handshake was turned down. */
  closed(reason: string): void;
}

/** One socket connection. It never reconnects by itself. */
export interface Link {
  ask(event: string, body: object): Promise<unknown>;
  close(): void;
}

export interface Network {
  origin: string;
  send(request: HttpRequest): Promise<HttpAnswer>;
  upload(request: HttpRequest, upload: Upload): Promise<HttpAnswer>;
  connect(token: string, listener: LinkListener): Link;
  onChange(handler: (connected: boolean) => void): void;
}

export interface RawFix extends Point {
  accuracyM: number | null;
  speed: number | null;
  mocked: boolean;
  timestamp: number;
}

export type Cadence = keyof typeof PING_EVERY_MS;

export interface LocationSource {
  problem(): Promise<LocationProblem | null>;
  /** Prompts for what is missing, and answers what still is. */
  request(): Promise<LocationProblem | null>;
  worksInBackground(): Promise<boolean>;
  requestBackground(): Promise<void>;
  /** Android rejects unless the app is in front. */
  start(cadence: Cadence): Promise<void>;
  stop(): Promise<void>;
  /** The system keeps the app awake until the handler's promise settles. */
  onFixes(handler: (fixes: RawFix[]) => Promise<void>): void;
}

export type Alert =
  | { kind: 'offer'; payout: number; pickupArea: string; dropArea: string; pickupDistanceM: number }
  | { kind: 'order'; code: string }
  | { kind: 'test'; title: string; body: string };

export interface Notifier {
  /** Prompts for permission if it still can. */
  prepare(preferences: Preferences): Promise<void>;
  isMuted(preferences: Preferences): Promise<boolean>;
  /** Replaces an earlier alert of the same kind. */
  ring(alert: Alert, preferences: Preferences): Promise<void>;
  dismiss(kind: Alert['kind']): Promise<void>;
}

export interface PhoneSettings {
  brand: PhoneBrand | null;
  batteryProblems(): Promise<ReadinessProblem[]>;
  /** Opens the page where a problem is put right. Null where there is no such page, as in a browser. */
  open: ((problem: ReadinessProblem) => Promise<void>) | null;
}

/** All that the services need from a phone, a browser or a simulation. */
export interface Device {
  time: TimeSource;
  newId(): string;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  photos: PhotoStorage;
  network: Network;
  location: LocationSource;
  notifier: Notifier;
  settings: PhoneSettings;
  isInFront(): boolean;
  onFront(handler: () => void): void;
}
