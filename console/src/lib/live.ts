import type { StaffTopic } from '@partner/domain/contract/events';
import type { Page } from '@partner/domain/contract/fields';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api, withQuery, type Query } from './api';

type Topics = StaffTopic | readonly StaffTopic[];

interface LiveOptions {
  query?: Query;
  /** Also poll, for what changes with time alone. */
  everyMs?: number;
  /** Poll in a hidden tab too, for what raises an alert. */
  inBackground?: boolean;
  enabled?: boolean;
  /** Show the last answer while that of a changed query loads. */
  keepPrevious?: boolean;
}

/** A GET that is read again when one of its topics changes, after a write and after a reconnect. */
export function useLive<T>(topics: Topics, path: string, options: LiveOptions = {}): UseQueryResult<T> {
  const address = withQuery(path, options.query);
  return useQuery<T>({
    queryKey: [address],
    queryFn: () => api.get<T>(address),
    meta: { topics: [topics].flat() },
    enabled: options.enabled,
    refetchInterval: options.everyMs,
    refetchIntervalInBackground: options.inBackground,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

export interface Paged<T> {
  result: UseQueryResult<Page<T>>;
  number: number;
  previous: (() => void) | null;
  next: (() => void) | null;
}

/** One live page of a list at a time. A changed filter starts again at the first page. */
export function usePaged<T>(topics: Topics, path: string, query: Query = {}): Paged<T> {
  const list = withQuery(path, query);
  const [turned, setTurned] = useState({ list, cursors: [] as string[] });
  if (turned.list !== list) setTurned({ list, cursors: [] });
  const cursors = turned.list === list ? turned.cursors : [];
  const result = useLive<Page<T>>(topics, path, {
    query: { ...query, cursor: cursors.at(-1) },
    keepPrevious: true,
  });
  const nextCursor = result.isPlaceholderData ? null : result.data?.nextCursor;
  return {
    result,
    number: cursors.length + 1,
    previous: cursors.length > 0 ? () => setTurned({ list, cursors: cursors.slice(0, -1) }) : null,
    next: nextCursor ? () => setTurned({ list, cursors: [...cursors, nextCursor] }) : null,
  };
}
