import type { Parsed } from '@partner/domain/rules/parsed';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useWording } from '@/hooks/useWording';
import { Input, type InputProps } from './Input';

interface FieldProps<Values extends FieldValues> extends Omit<InputProps, 'value' | 'error' | 'ref'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The rule that the server applies to the same field. The form keeps the text as typed. */
  rule?: (text: string, values: Values) => Parsed<unknown>;
  optional?: boolean;
}

/** An Input in a react-hook-form form. Its error is held as a cause, so it follows the language. */
export function Field<Values extends FieldValues>({
  control,
  name,
  rule,
  optional,
  ...input
}: FieldProps<Values>) {
  const wording = useWording();
  const validate = (text: string | undefined, values: Values) => {
    if (!text?.trim()) return optional || 'required';
    const parsed = rule?.(text, values);
    return !parsed || parsed.ok || parsed.cause;
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });

  return (
    <Input
      {...input}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && wording.cause(error.message)}
    />
  );
}
