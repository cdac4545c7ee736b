import Link from 'next/link';
import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: 'border-transparent bg-brand text-white hover:bg-brand-deep',
  secondary: 'bg-white text-ink hover:bg-fill',
  danger: 'border-transparent bg-bad text-white hover:brightness-90',
  caution: 'bg-white text-bad hover:bg-bad-fill',
  quiet: 'border-transparent text-ink hover:bg-fill',
};

export interface Look {
  variant?: keyof typeof VARIANTS;
  small?: boolean;
  icon?: string;
  className?: string;
}

const classesOf = ({ variant = 'secondary', small, className = '' }: Look) =>
  `inline-flex items-center justify-center gap-2 rounded-lg border text-sm font-medium whitespace-nowrap active:brightness-90 disabled:opacity-50 ${small ? 'min-h-9 px-3 pointer-coarse:min-h-11' : 'min-h-11 px-4'} ${VARIANTS[variant]} ${className}`;

export type ButtonProps = Look & ComponentProps<'button'> & { busy?: boolean };

export function Button({ variant, small, icon, className, busy, disabled, children, ...rest }: ButtonProps) {
  return (
    <button
      type="button"
      className={classesOf({ variant, small, className })}
      disabled={disabled || busy}
      aria-busy={busy}
      {...rest}
    >
      {busy ? <Spinner /> : icon && <Icon icon={icon} className="size-4.5" />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant,
  small,
  icon,
  className,
  children,
  ...rest
}: Look & ComponentProps<typeof Link>) {
  return (
    <Link className={classesOf({ variant, small, className })} {...rest}>
      {icon && <Icon icon={icon} className="size-4.5" />}
      {children}
    </Link>
  );
}
