import type { Language } from '@partner/domain/rules/partners';

/** Each in its own script, so that a reader finds theirs whichever language is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = { bn: 'বাংলা', en: 'English' };
