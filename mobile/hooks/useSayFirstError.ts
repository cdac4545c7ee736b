import type { FieldErrors } from 'react-hook-form';
import { showToast } from '@/components/ui/toast';
import { useWording } from './useWording';

/** The error under a field may lie below the fold or behind the keyboard, so a form says its first at the top too. */
export function useSayFirstError(labels: Record<string, string>) {
  const wording = useWording();
  return (errors: FieldErrors): void => {
    const name = Object.keys(labels).find((field) => errors[field]);
    if (name) showToast(`${labels[name]}: ${wording.cause(String(errors[name]?.message))}`);
  };
}
