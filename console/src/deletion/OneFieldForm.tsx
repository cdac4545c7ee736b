import type { Parsed } from '@partner/domain/rules/parsed';
import { useId, type ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { ApiError } from '@/lib/http';
import { valueOf } from '@/lib/rules';
import { useLanguage, useWords } from '@/public/language';
import { PublicButton } from '@/public/PublicButton';
import { Notice } from '@/ui/Notice';
import { wordProblem, type Problem } from './problems';
import { WORDS } from './words';

interface Props {
  label: string;
  button: string;
  input: Pick<ComponentProps<'input'>, 'type' | 'inputMode' | 'autoComplete' | 'autoFocus' | 'defaultValue'>;
  rule: (text: string) => Parsed<string>;
  onSubmit: (value: string) => Promise<void>;
}

/** It holds a problem as its code, so that the wording follows a change of language. */
export function OneFieldForm({ label, button, input, rule, onSubmit }: Props) {
  const id = useId();
  const language = useLanguage();
  const words = useWords(WORDS);
  const { register, handleSubmit, setError, formState } = useForm<{ text: string }>();
  const problem = formState.errors.text?.message as Problem | undefined;

  function validate(text: string) {
    const parsed = rule(text);
    return parsed.ok || parsed.cause;
  }
  const submit = handleSubmit(({ text }) =>
    onSubmit(valueOf(rule(text))).catch((error: unknown) =>
      setError('text', { message: error instanceof ApiError ? error.code : 'unreachable' }),
    ),
  );

  return (
    <form noValidate onSubmit={submit} className="space-y-3">
      <label htmlFor={id} className="block font-semibold">
        {label}
      </label>
      <input
        id={id}
        aria-invalid={Boolean(problem)}
        className="control min-h-14 text-lg"
        {...input}
        {...register('text', { validate })}
      />
      {problem && <Notice tone="bad">{wordProblem(problem, language) ?? words.failed}</Notice>}
      <PublicButton type="submit" busy={formState.isSubmitting}>
        {button}
      </PublicButton>
    </form>
  );
}
