import { useTranslation } from 'react-i18next';
import { wordCause, wordError } from '@/locales/wording';

/** Failed calls and refused fields, in the reader's language. */
export function useWording() {
  const { t } = useTranslation();
  return {
    error: (error: unknown) => wordError(error, t),
    cause: (cause: string | undefined) => wordCause(cause, t),
  };
}
