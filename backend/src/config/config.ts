/** What a process is started with. What staff change while it runs is in Settings. */
export abstract class Config {
  /** The demo takes code 123456 and has a default staff password. */
  abstract readonly mode: 'demo' | 'serve';
  /** Sample partners and orders, in the demo only. */
  abstract readonly samples: boolean;
  /** 32 random bytes from which every key is derived. */
  abstract readonly secret: Buffer;
  /** The origin in links for customers and sellers; null takes it from the staff member's request. */
  abstract readonly publicUrl: string | null;
  abstract readonly mapboxToken: string | null;
  /** Kannel-style request template with {phone} and {text}, and the registered wordings. */
  abstract readonly sms: { url: string; codeText: string; customerText: string | null } | null;
  abstract readonly passkeys: {
    domain: string;
    origins: string[];
    androidApp: { package: string; fingerprints: string[] } | null;
    iosAppId: string | null;
  } | null;
}
