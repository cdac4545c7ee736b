import { CAUSES, REFUSALS } from '@partner/domain/refusals/catalog';
import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';
import { resources } from './resources';
import { isWorthRetrying, wordCause, wordError } from './wording';

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(flatten(resources.en));
const bengali = new Map(flatten(resources.bn));
const placeholders = (text = '') => [...new Set(text.match(/{{.*?}}/g))].sort().join();
const keysWhere = (strings: Map<string, string>, test: (text: string, key: string) => boolean) =>
  [...strings].filter(([key, text]) => test(text, key)).map(([key]) => key);

describe('the two languages', () => {
  it('have the same keys', () => {
    expect([...bengali.keys()].sort()).toEqual([...english.keys()].sort());
  });

  it('have the same placeholders in each string', () => {
    expect(keysWhere(bengali, (text, key) => placeholders(text) !== placeholders(english.get(key)))).toEqual(
      [],
    );
  });

  it('leave no English sentence in the Bengali', () => {
    const untranslated = (text: string) => /[a-z]{2,} [a-z]{2,}/.test(text) && !/[\u0980-\u09ff]/.test(text);
    expect(keysWhere(bengali, untranslated)).toEqual([]);
  });

  it('write figures in Latin digits, and no arrow or tick, which the font lacks', () => {
    const unfit = (text: string) => text.trim() === '' || /[০-৯\u2190-\u21ff\u2713\u2714]/.test(text);
    expect([...keysWhere(english, unfit), ...keysWhere(bengali, unfit)]).toEqual([]);
  });
});

describe('errors in Bengali', () => {
  const i18n = createInstance();
  void i18n.init({ resources, lng: 'bn', fallbackLng: false, defaultNS: 'common', initAsync: false });
  const notBengali = (text: string) => !/[\u0980-\u09ff]/.test(text);

  it('words every refusal and every cause', () => {
    expect(Object.keys(REFUSALS).filter((code) => notBengali(wordError({ code }, i18n.t)))).toEqual([]);
    expect(Object.keys(CAUSES).filter((cause) => notBengali(wordCause(cause, i18n.t)))).toEqual([]);
  });

  it('words a code from a newer server, and a fault that has none', () => {
    for (const error of [{ code: 'constructor' }, new TypeError('x'), undefined]) {
      expect(wordError(error, i18n.t)).toBe(resources.bn.common.unknownError);
    }
  });

  it('offers a retry only where it can help', () => {
    const codes = ['unreachable', 'timeout', 'server_error', 'order_taken', 'invalid'];
    expect(codes.filter((code) => isWorthRetrying({ code }))).toEqual([
      'unreachable',
      'timeout',
      'server_error',
    ]);
  });
});
