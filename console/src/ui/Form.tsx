import type { ReactNode } from 'react';
import {
  FormProvider,
  get,
  useFormState,
  type FieldError,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError, messageOf } from '@/lib/http';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

export interface FormProps<T extends FieldValues> {
  form: UseFormReturn<T>;
  /** Throw, or let `api` throw, to show the failure in the form. Nothing typed is cleared. */
  onSubmit: (values: T) => Promise<unknown>;
  /** The form's field for each field of the request that has another name. */
  fieldOf?: Record<string, Path<T>>;
  className?: string;
  children: ReactNode;
}

export function Form<T extends FieldValues>({
  form,
  onSubmit,
  fieldOf,
  className = 'space-y-4',
  children,
}: FormProps<T>) {
  function showFailure(error: unknown, element: HTMLFormElement) {
    const refused = Object.entries((error instanceof ApiError && error.answer?.fields) || {});
    const unplaced = refused.length > 0 ? [] : [messageOf(error)];
    for (const [field, message] of refused) {
      const name = fieldOf?.[field] ?? fieldOf?.[field.split('.')[0] ?? ''] ?? (field as Path<T>);
      if (!element.elements.namedItem(name)) unplaced.push(`${field}: ${message}`);
      else form.setError(name, { message }, { shouldFocus: field === refused[0]?.[0] });
    }
    if (unplaced.length > 0) form.setError('root.server', { message: unplaced.join(' ') });
  }

  return (
    <FormProvider {...form}>
      <form
        noValidate
        className={className}
        onSubmit={(event) => {
          // React passes a submit on to any form that encloses this one's dialog.
          event.stopPropagation();
          const element = event.currentTarget;
          void form.handleSubmit((values) => onSubmit(values).catch((error) => showFailure(error, element)))(
            event,
          );
        }}
      >
        {children}
      </form>
    </FormProvider>
  );
}

export function useError(name: string): string | undefined {
  const { errors } = useFormState();
  return (get(errors, name) as FieldError | undefined)?.message;
}

/** The form's own failure, then its submit button and any `beside` it. */
export function Submit({ beside, ...button }: ButtonProps & { beside?: ReactNode }) {
  const { isSubmitting } = useFormState();
  const failure = useError('root.server');
  return (
    <div className="space-y-4">
      {failure && <Notice tone="bad">{failure}</Notice>}
      <div className="flex flex-wrap justify-end gap-2">
        {beside}
        <Button type="submit" variant="primary" busy={isSubmitting} {...button} />
      </div>
    </div>
  );
}
