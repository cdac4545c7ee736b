import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { session } from '@/lib/session';
import type { OrderValues } from './values';

/** In memory only, since a draft holds a customer's details. It outlasts a visit to another console page. */
const drafts = new Map<string, { start: OrderValues; typed: OrderValues }>();

session.subscribe(() => session.get() ?? drafts.clear());
globalThis.addEventListener?.('beforeunload', (event) => drafts.size > 0 && event.preventDefault());

/** `start` is what the form held before any typing, and stays so while the order changes underneath. */
export function useDraft(name: string, initial: OrderValues) {
  const [{ start, typed }] = useState(drafts.get(name) ?? { start: initial, typed: initial });
  const form = useForm({ defaultValues: typed });
  const done = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const untouched = Object.entries(start).every(
            ([field, text]) => values[field as keyof OrderValues] === text,
          );
          if (untouched || done.current) drafts.delete(name);
          else drafts.set(name, { start, typed: { ...values } });
        },
      }),
    [form, name, start],
  );

  function forget() {
    done.current = true;
    drafts.delete(name);
  }

  return { form, start, forget };
}
