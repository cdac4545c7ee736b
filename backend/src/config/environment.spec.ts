import { expect, test } from 'vitest';
import { configFrom, readEnvironment } from './environment.ts';

const SMS = {
  SMS_URL: 'https://sms.example.com/send?to={digits}&text={text}',
  SMS_CODE_TEXT: 'Your code is {code}',
};
const configOf = (source, mode: 'demo' | 'serve' = 'serve') =>
  configFrom(readEnvironment(source), { mode, samples: false, secret: Buffer.alloc(32) }, 4000);

test.for([
  ['DATABASE_URL', 'mysql://owner:hunter2@db/partner'],
  ['SECRET_KEY', 'hunter2'],
  ['PUBLIC_URL', 'https://example.com/hunter2'],
  ['TRUSTED_PROXIES', 'true'],
  ['REQUESTS_PER_MINUTE', '000'],
  ['METRICS_TOKEN', 'hunter2'],
  ['LOG_LEVEL', 'loud'],
  ['MAPBOX_TOKEN', 'sk.hunter2'],
  ['SMS_URL', 'https://sms.example.com/send?key=hunter2&text={text}'],
  ['SMS_CODE_TEXT', 'Your code'],
  ['SMS_CUSTOMER_TEXT', 'Your order'],
  ['ANDROID_FINGERPRINTS', 'AB:CD:EF'],
  ['IOS_APP_ID', 'com.example.other'],
])('a wrong %s is named, and its value is not repeated', ([name, value]) => {
  const read = () => readEnvironment({ ...SMS, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must`));
  expect(read).not.toThrow(value);
});

test('a setting that needs another says which', () => {
  expect(() => readEnvironment({ SMS_URL: SMS.SMS_URL })).toThrow('SMS_URL needs SMS_CODE_TEXT.');
});

test('empty variables count as unset', () => {
  expect(configOf({ PUBLIC_URL: '', SMS_URL: '' })).toMatchObject({
    publicUrl: null,
    sms: null,
    passkeys: null,
  });
});

test('the demo sends no texts, and offers passkeys on localhost', () => {
  expect(configOf(SMS).sms).toMatchObject({ url: SMS.SMS_URL });
  expect(configOf(SMS, 'demo')).toMatchObject({
    sms: null,
    passkeys: { origins: ['http://localhost:4000'] },
  });
});

test('passkeys take their origins from an HTTPS address and the Android certificate', () => {
  const android = {
    ANDROID_PACKAGE: 'com.example.partner',
    ANDROID_FINGERPRINTS: Array(32).fill('ff').join(':'),
  };
  expect(configOf({ PUBLIC_URL: 'https://deliver.example.com/', ...android }).passkeys).toMatchObject({
    domain: 'deliver.example.com',
    origins: ['https://deliver.example.com', `android:apk-key-hash:${'_'.repeat(42)}8`],
  });
  expect(configOf({ PUBLIC_URL: 'http://deliver.example.com' }).passkeys).toBeNull();
});
