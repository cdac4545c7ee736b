import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/services/api/api-error';
import { showError } from './toast';

/** Puts each field that the server refused under its input. Any other failure becomes a toast. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  retry?: () => void,
): void {
  const causes = error instanceof ApiError ? (error.causes ?? {}) : {};
  const refused = Object.entries(causes).filter(([name]) => name in form.getValues());
  for (const [name, message] of refused) form.setError(name as Path<Values>, { message });
  if (refused.length === 0) showError(error, retry);
}
