import { z } from 'zod';
import { OperatorError } from './operator-error.ts';
import type { Config } from './config.ts';

const matching = (pattern: RegExp, wanted: string) =>
  z.string().regex(pattern, `must be ${wanted}`).optional();
const holding = (mark: string) => z.string().includes(mark, `must contain ${mark}`);
const count = (fallback: number) =>
  z
    .string()
    .regex(/^\d{1,9}$/, 'must be a whole number')
    .transform(Number)
    .default(fallback);
const isWebUrl = (text: string) => /^https?:\/\//.test(text) && URL.canParse(text);

const LOG_LEVELS = ['error', 'warn', 'debug'] as const;

const variables = z.object({
  DATABASE_URL: matching(/^postgres(ql)?:\/\//, 'a postgres:// address'),
  SECRET_KEY: matching(/^[0-9a-f]{64}$/i, '64 hexadecimal digits'),
  PUBLIC_URL: z
    .string()
    .refine(
      (text) => isWebUrl(text) && new URL(text).href === `${new URL(text).origin}/`,
      'must be an address with no path, such as https://deliver.example.com',
    )
    .optional(),
  TRUSTED_PROXIES: count(0),
  REQUESTS_PER_MINUTE: count(60_000).refine((limit) => limit > 0, 'must be at least 1'),
  METRICS_TOKEN: matching(/^\S{16,}$/, 'at least 16 characters with no spaces'),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
  MAPBOX_TOKEN: matching(/^pk\.\S+$/, 'a public token, starting with pk., because every client receives it'),
  SMS_URL: holding('{text}')
    .regex(/\{(phone|digits)\}/, 'must contain {phone} or {digits}')
    .refine(isWebUrl, 'must be an http:// or https:// address')
    .optional(),
  SMS_CODE_TEXT: holding('{code}').optional(),
  SMS_CUSTOMER_TEXT: holding('{code}').optional(),
  ANDROID_PACKAGE: matching(/^\w+(\.\w+)+$/, 'a package name, such as com.example.partner'),
  ANDROID_FINGERPRINTS: matching(
    /^([0-9A-F]{2}(:[0-9A-F]{2}){31}(, *|$))+$/i,
    'SHA-256 fingerprints (AB:CD:…), separated by commas',
  ),
  IOS_APP_ID: matching(
    /^[A-Z0-9]{10}\.[\w.-]+$/,
    'the team id and bundle id, such as ABCDE12345.com.example.partner',
  ),
});

export type Environment = z.output<typeof variables>;

const NEEDS: [keyof Environment, keyof Environment][] = [
  ['SMS_URL', 'SMS_CODE_TEXT'],
  ['SMS_CODE_TEXT', 'SMS_URL'],
  ['ANDROID_PACKAGE', 'ANDROID_FINGERPRINTS'],
  ['ANDROID_FINGERPRINTS', 'ANDROID_PACKAGE'],
  ['ANDROID_PACKAGE', 'PUBLIC_URL'],
  ['IOS_APP_ID', 'PUBLIC_URL'],
];

/** An empty variable counts as unset. A complaint names the setting and never repeats its value. */
export function readEnvironment(source: NodeJS.ProcessEnv): Environment {
  const given = Object.fromEntries(Object.entries(source).filter(([, value]) => value));
  const { data, error } = variables.safeParse(given);
  const complaints = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path.join()} ${message}.`),
    ...NEEDS.filter(([name, other]) => given[name] && !given[other]).map(
      ([name, other]) => `${name} needs ${other}.`,
    ),
  ];
  if (!data || complaints.length > 0) throw new OperatorError(complaints.join('\n'));
  return data;
}

const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Browsers offer passkeys only on HTTPS and on localhost. */
function passkeysAt(origin: string | null, environment: Environment): Config['passkeys'] {
  const url = origin ? new URL(origin) : null;
  if (!url || (url.protocol !== 'https:' && url.hostname !== 'localhost')) return null;
  const { ANDROID_PACKAGE, ANDROID_FINGERPRINTS = '', IOS_APP_ID } = environment;
  const fingerprints = ANDROID_FINGERPRINTS.toUpperCase().split(/, */).filter(Boolean);
  return {
    domain: url.hostname,
    origins: [url.origin, ...fingerprints.map(androidOrigin)],
    androidApp: ANDROID_PACKAGE ? { package: ANDROID_PACKAGE, fingerprints } : null,
    iosAppId: IOS_APP_ID ?? null,
  };
}

export function configFrom(
  environment: Environment,
  run: Pick<Config, 'mode' | 'samples' | 'secret'>,
  port?: number,
): Config {
  const { PUBLIC_URL, SMS_URL, SMS_CODE_TEXT, SMS_CUSTOMER_TEXT } = environment;
  const publicUrl = PUBLIC_URL ? new URL(PUBLIC_URL).origin : null;
  const isDemo = run.mode === 'demo';
  return {
    ...run,
    publicUrl,
    mapboxToken: environment.MAPBOX_TOKEN ?? null,
    // The demo's made-up numbers may belong to somebody, so it never sends a text.
    sms:
      SMS_URL && SMS_CODE_TEXT && !isDemo
        ? { url: SMS_URL, codeText: SMS_CODE_TEXT, customerText: SMS_CUSTOMER_TEXT ?? null }
        : null,
    passkeys: passkeysAt(publicUrl ?? (isDemo && port ? `http://localhost:${port}` : null), environment),
  };
}
