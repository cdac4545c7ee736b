import { CAUSES } from '@partner/domain/refusals/catalog';
import type { Parsed } from '@partner/domain/rules/parsed';
import { useId, type ComponentProps, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Option } from './Filters';
import { useError } from './Form';

interface FieldProps {
  name: string;
  label: string;
  hint?: ReactNode;
  optional?: boolean;
  /** A rule from the domain. The form's value stays the typed text. */
  rule?: (text: string) => Parsed<unknown>;
  /** The most characters. Longer text is refused, where `maxLength` would cut a paste short unseen. */
  limit?: number;
}

function useField({ name, label, hint, optional, rule, limit = Infinity }: FieldProps) {
  const id = useId();
  const { register } = useFormContext();
  const error = useError(name);

  function validate(value: unknown) {
    const text = String(value ?? '').trim();
    if (text === '') return optional || CAUSES.required;
    if (text.length > limit) return `${CAUSES.too_long} The limit is ${limit} characters.`;
    const parsed = rule?.(text);
    return !parsed || parsed.ok || CAUSES[parsed.cause];
  }

  const note = error ?? hint;
  return {
    control: {
      id,
      className: 'control',
      'aria-invalid': Boolean(error),
      'aria-required': !optional,
      'aria-describedby': note ? `${id}-note` : undefined,
      ...register(name, { validate }),
    },
    frame: (control: ReactNode) => (
      <div className="min-w-0">
        <label htmlFor={id} className="mb-1.5 block text-sm font-medium">
          {label}
          {optional && <span className="font-normal text-muted"> (optional)</span>}
        </label>
        {control}
        {note && (
          <p
            id={`${id}-note`}
            role={error && 'alert'}
            className={`mt-1.5 text-sm ${error ? 'text-bad' : 'text-muted'}`}
          >
            {note}
          </p>
        )}
      </div>
    ),
  };
}

type Native<Tag extends 'input' | 'textarea'> = Omit<
  ComponentProps<Tag>,
  'onChange' | 'onBlur' | 'ref' | 'className'
>;

export function TextField({
  name,
  label,
  hint,
  optional,
  rule,
  limit,
  ...input
}: FieldProps & Native<'input'>) {
  const { control, frame } = useField({ name, label, hint, optional, rule, limit });
  return frame(<input autoComplete="off" {...input} {...control} />);
}

export function TextArea({
  name,
  label,
  hint,
  optional,
  rule,
  limit,
  ...input
}: FieldProps & Native<'textarea'>) {
  const { control, frame } = useField({ name, label, hint, optional, rule, limit });
  return frame(<textarea rows={2} {...input} {...control} className="control block" />);
}

export function SelectField({ options, ...field }: FieldProps & { options: readonly Option[] }) {
  const { control, frame } = useField(field);
  return frame(
    <select {...control}>
      {options.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </select>,
  );
}

/** With `required`, the box must be ticked, and that text is the error. */
export function CheckField({ name, label, required }: { name: string; label: string; required?: string }) {
  const { register } = useFormContext();
  const error = useError(name);
  return (
    <div>
      <label className="flex min-h-11 cursor-pointer items-center gap-3 text-sm">
        <input type="checkbox" className="size-5 shrink-0 accent-brand" {...register(name, { required })} />
        {label}
      </label>
      {error && (
        <p role="alert" className="text-sm text-bad">
          {error}
        </p>
      )}
    </div>
  );
}
