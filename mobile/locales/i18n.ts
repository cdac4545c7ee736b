import './plural-rules';
import type { Language } from '@partner/domain/rules/partners';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

const STORAGE_KEY = 'language';

export const asLanguage = (tag: string | undefined): Language => (tag?.startsWith('bn') ? 'bn' : 'en');

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: asLanguage(Intl.DateTimeFormat().resolvedOptions().locale),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Settles once the saved choice, if any, has replaced the phone's language. */
export const i18nReady: Promise<void> = AsyncStorage.getItem(STORAGE_KEY).then(
  async (saved) => {
    if (saved) await i18n.changeLanguage(asLanguage(saved));
  },
  () => undefined,
);

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
