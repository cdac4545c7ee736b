import type { OtpRequested, Tokens } from '@partner/domain/contract/auth';
import type { PartnerEvents } from '@partner/domain/contract/events';
import type { IssueBody } from '@partner/domain/contract/orders';
import type { Partner } from '@partner/domain/contract/partner';
import type { Point } from '@partner/domain/rules/geo';
import type { OverrideReason } from '@partner/domain/rules/stages';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { AppState, LocationProblem, Notice, Preferences, ReadinessProblem, RefusedStep } from './state';

export type Unsubscribe = () => void;

export interface CallOptions {
  /** Sends no token and gives up after 10 s: for the sign-in routes. */
  anonymous?: boolean;
  /** The Idempotency-Key. Left out, a POST gets one, and the same again when repeated after no answer. */
  key?: string;
}

export interface Upload {
  fields: Record<string, string>;
  /** A JPEG at a `file:`, `blob:` or `data:` address. */
  file: { field: string; uri: string };
  key?: string;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface ImageSource {
  uri: string;
  headers: Record<string, string>;
  cacheKey: string;
}

/** Paths are under `/api`. Every failure is an `ApiError`. */
export interface Api {
  get<T>(path: string, query?: Record<string, string | number | null | undefined>): Promise<T>;
  post<T = void>(path: string, body?: object, options?: CallOptions): Promise<T>;
  put<T>(path: string, body: object): Promise<T>;
  delete<T = void>(path: string): Promise<T>;
  upload<T>(path: string, upload: Upload): Promise<T>;
  /** For expo-image. Takes an address as the server gives it, starting with `/api`. */
  imageSource(url: string): Promise<ImageSource>;
}

export type AcceptResult =
  | 'accepted'
  /** Nothing was sent: "Connect to accept". */
  | 'not_connected'
  /** No answer. The offer stays, and the order appears by itself if the server did get the tap. */
  | 'unreachable'
  | 'not_approved'
  /** Taken, expired or cancelled. An `offer_closed` notice says which. */
  | 'closed';

export type ArriveResult =
  | { status: 'saved' }
  /** Nothing was saved. `distanceM` is null without a good fix from the last minute. */
  | { status: 'too_far'; distanceM: number | null };

export type CodeResult = { status: 'confirmed' | 'saved' } | { status: 'refused'; refusal: RefusedStep };

export type PhoneBrand = 'xiaomi' | 'oppo' | 'vivo' | 'realme';

/** Everything below the screens. An action that writes to the phone's storage rejects if that write fails. */
export interface Services {
  store: Pick<StoreApi<AppState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** The best estimate of the server's time, in milliseconds. */
  clock: { now(): number };
  api: Api;
  /** The signed-in partner's own, restored from storage. Read it again when the session changes. */
  queryClient(): QueryClient;
  onEvent<E extends keyof PartnerEvents>(event: E, handler: (payload: PartnerEvents[E]) => void): Unsubscribe;
  onNotice(handler: (notice: Notice) => void): Unsubscribe;
  /** Reads the partner, offer and order afresh and retries the queues. Rejects with an `ApiError`. */
  refresh(): Promise<void>;
  setPreferences(change: Partial<Preferences>): Promise<void>;
  /** Rings as an offer would, and raises a `test_alert` notice. */
  testAlert(text: { title: string; body: string }): void;

  session: {
    requestCode(phone: string): Promise<OtpRequested>;
    verifyCode(phone: string, code: string): Promise<void>;
    /** Signs in with tokens got another way, as by a passkey. */
    adopt(tokens: Tokens): Promise<void>;
    /** Works without signal. Anything still queued stays for this partner's next sign-in. */
    signOut(): Promise<'signed_out' | 'order_in_progress'>;
    /** After the account is deleted: signs out and erases all that the phone holds of it. */
    erase(): Promise<void>;
    /** Takes the Partner that a route answered with. */
    setPartner(partner: Partner): void;
  };

  duty: {
    /** On `needs_disclosure`, explain the use of location and call again with `disclosed`. */
    goOnline(options?: { disclosed: boolean }): Promise<'online' | 'needs_disclosure' | LocationProblem>;
    goOffline(): Promise<void>;
  };

  offers: {
    accept(): Promise<AcceptResult>;
    reject(): void;
  };

  delivery: {
    /** Takes the next step when it is an arrival. Resolves once stored, without waiting for the server. */
    arrive(overrideReason?: OverrideReason): Promise<ArriveResult>;
    /** Takes the next step when it needs a code. Waits a few seconds for the server, if there is signal. */
    submitCode(code: string): Promise<CodeResult>;
    /** Queued. The reason `step_refused` is "Send to office". */
    reportIssue(issue: IssueBody): Promise<void>;
    /** Before pickup only, and never queued. Rejects with an `ApiError`. */
    handBack(reason?: string): Promise<void>;
    acknowledgeOutcome(): void;
  };

  readiness: {
    check(): Promise<void>;
    /** Whether `fix` has a prompt or a settings page to open. Otherwise the advice is all there is. */
    canFix(problem: ReadinessProblem): boolean;
    fix(problem: ReadinessProblem): Promise<void>;
    /** Set on phones that stop background work unless autostart is allowed. */
    brand: PhoneBrand | null;
  };

  messages: {
    /** Resolves once the message and its photo are stored on the phone. */
    send(message: { body: string; orderId?: string | null; imageUri?: string | null }): Promise<void>;
    retry(id: string): Promise<void>;
    discard(id: string): Promise<void>;
    /** Called with the server's answer just before the message leaves `state.messages`. */
    onSent<Answer>(handler: (answer: Answer) => void): Unsubscribe;
  };

  demo: {
    /** Moves the simulated position there in about two seconds. */
    rideTo(point: Point): Promise<void>;
  };
}
