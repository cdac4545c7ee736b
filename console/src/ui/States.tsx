import type { UseQueryResult } from '@tanstack/react-query';
import { cloudOfflineOutline, fileTrayOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { formatTime } from '@/lib/format';
import { Button } from './Button';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

export function Loading() {
  return (
    <p role="status" className="flex items-center justify-center gap-2 py-12 text-sm text-muted">
      <Spinner /> Loading
    </p>
  );
}

interface EmptyProps {
  icon?: string;
  title: string;
  /** One line that says what to do next. */
  children?: ReactNode;
  action?: ReactNode;
}

export function Empty({ icon = fileTrayOutline, title, children, action }: EmptyProps) {
  return (
    <div className="flex flex-col items-center gap-1 px-4 py-12 text-center">
      <Icon icon={icon} className="mb-2 size-12 text-edge" />
      <p className="text-lg font-semibold">{title}</p>
      {children && <p className="max-w-sm text-sm text-muted">{children}</p>}
      {action && <div className="mt-3">{action}</div>}
    </div>
  );
}

/** A query's loading and error states. Data that could not be refreshed stays, marked with its time. */
export function Loaded<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}) {
  if (query.data !== undefined) {
    return (
      <>
        {query.error && (
          <Notice tone="waiting">
            Shown as it was at {formatTime(query.dataUpdatedAt)}. {query.error.message}
          </Notice>
        )}
        {children(query.data)}
      </>
    );
  }
  if (!query.error) return <Loading />;
  return (
    <div role="alert">
      <Empty
        icon={cloudOfflineOutline}
        title="Could not load this"
        action={<Button onClick={() => query.refetch()}>Try again</Button>}
      >
        {query.error.message}
      </Empty>
    </div>
  );
}
