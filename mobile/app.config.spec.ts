import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

const MODULES = join(import.meta.dirname, '../node_modules');

describe('the native projects that Expo generates', () => {
  let folder: string;
  let manifest: string;
  let plist: string;
  const read = (path: string) => readFile(join(folder, path), 'utf8');

  /** With `tools:node="remove"`, which strikes out a permission that a library's own manifest adds. */
  const permissions = (removed: boolean) =>
    [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
      .filter(([, , rest]) => rest?.includes('tools:node="remove"') === removed)
      .map(([, name]) => name)
      .sort();

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'prebuild-'));
    for (const name of ['app.config.ts', 'package.json', 'assets']) {
      await cp(join(import.meta.dirname, name), join(folder, name), { recursive: true });
    }
    await symlink(MODULES, join(folder, 'node_modules'));
    const settings = { GOOGLE_MAPS_ANDROID_KEY: 'sample-key', PASSKEY_DOMAIN: 'partners.example.org' };
    await promisify(execFile)(process.execPath, [join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: folder,
      env: { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    manifest = await read('android/app/src/main/AndroidManifest.xml');
    plist = await read('ios/PartnerEarnings/Info.plist');
  });
  afterAll(() => rm(folder, { recursive: true, force: true }));

  it('ask Android for what tracking and alerts need, and no more', () => {
    expect(permissions(false)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(permissions(true)).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  });

  it('keep Android from backing the app up or using plain HTTP, and carry the map key', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).not.toContain('usesCleartextTraffic="true"');
    expect(manifest).toMatch(/com\.google\.android\.geo\.API_KEY" android:value="sample-key"/);
  });

  it('let iOS locate in the background, and name only the uses that the app has', async () => {
    const modes = /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(plist)?.[1];
    expect(modes).toContain('<string>location</string>');
    expect(modes).not.toMatch(/remote-notification|audio/);
    expect([...plist.matchAll(/<key>NS(\w+)UsageDescription/g)].map(([, use]) => use).sort()).toEqual([
      'Camera',
      'LocationAlways',
      'LocationAlwaysAndWhenInUse',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
    expect(await read('ios/PartnerEarnings/PartnerEarnings.entitlements')).toContain(
      'webcredentials:partners.example.org',
    );
  });

  it("bundle the offer's sound", async () => {
    expect(await readdir(join(folder, 'android/app/src/main/res/raw'))).toContain('offer.wav');
    expect(await read('ios/PartnerEarnings.xcodeproj/project.pbxproj')).toContain('offer.wav in Resources');
  });
});

describe('the configuration', () => {
  afterEach(() => vi.unstubAllEnvs());

  async function configWith(settings: Record<string, string>) {
    vi.resetModules();
    for (const [name, value] of Object.entries(settings)) vi.stubEnv(name, value);
    return (await import('./app.config.ts')).default;
  }

  it.each(['', 'http://partners.example.org'])('refuses a release whose address is "%s"', (address) =>
    expect(configWith({ RELEASE: '1', API_URL: address })).rejects.toThrow('https://'),
  );

  it("mounts Android's map only when its key is set", async () => {
    expect((await configWith({ GOOGLE_MAPS_ANDROID_KEY: '' })).extra?.nativeMap).toBe(false);
    expect((await configWith({ GOOGLE_MAPS_ANDROID_KEY: 'sample-key' })).extra?.nativeMap).toBe(true);
  });
});
