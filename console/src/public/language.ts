import type { Language } from '@partner/domain/rules/partners';
import { createSavedStore, useStore } from '@/lib/store';

export const chosenLanguage = createSavedStore<Language | null>('language', null);

/** The reader's choice, else Bengali if the phone lists it at all. */
export const useLanguage = (): Language =>
  useStore(chosenLanguage) ?? (navigator.languages.some((tag) => tag.startsWith('bn')) ? 'bn' : 'en');

/** The Bengali must have every key of the English, so a missing string fails the type check. */
export const useWords = <Words>(words: { en: Words; bn: NoInfer<Words> }): Words => words[useLanguage()];
