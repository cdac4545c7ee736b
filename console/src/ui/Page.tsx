import { arrowBack } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useAlertCount } from '@/lib/alerts';
import { LinkButton } from './Button';

interface Props {
  title: string;
  /** Beside the title, such as a status chip. */
  status?: ReactNode;
  description?: ReactNode;
  back?: { href: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every staff page. It also sets the tab's title, with the count of what waits for staff. */
export function Page({ title, status, description, back, actions, children }: Props) {
  const waiting = useAlertCount();
  return (
    <div className="space-y-5">
      <title>{`${waiting ? `(${waiting}) ` : ''}${title} · Malda Delivery`}</title>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <div className="flex min-w-0 items-center gap-3">
          {back && <LinkButton href={back.href} aria-label={back.label} icon={arrowBack} small />}
          <div className="min-w-0">
            <div className="flex flex-wrap items-center gap-x-3">
              <h1 className="text-2xl font-semibold wrap-anywhere">{title}</h1>
              {status}
            </div>
            {description && <p className="text-sm text-muted">{description}</p>}
          </div>
        </div>
        {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
      </div>
      {children}
    </div>
  );
}
