import type { ComponentProps } from 'react';
import { Spinner } from '@/ui/Spinner';

type Props = ComponentProps<'button'> & { busy?: boolean; soft?: boolean };

/** The phone app's full-width pill. */
export function PublicButton({ busy, soft, disabled, children, ...rest }: Props) {
  return (
    <button
      type="button"
      disabled={disabled || busy}
      className={`flex min-h-14 w-full items-center justify-center gap-2 rounded-full px-5 text-lg font-semibold active:brightness-90 disabled:opacity-60 ${soft ? 'bg-fill text-ink' : 'bg-brand text-white'}`}
      {...rest}
    >
      {busy && <Spinner />}
      {children}
    </button>
  );
}
