import type { Page } from '@partner/domain/contract/fields';
import type { SupportMessage, ThreadState } from '@partner/domain/contract/support';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '../useAppState';
import { chatLines, HISTORY_KEY, newestNumber, STATE_KEY } from './thread';
import { useThreadState } from './useThreadState';

function watchApp(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The thread as the screen shows it. Replies count as read only while the screen is in front. */
export function useChat() {
  const { api } = useServices();
  const client = useQueryClient();
  const state = useThreadState();
  const queue = useAppState((app) => app.messages);
  const history = useInfiniteQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam }) => api.get<Page<SupportMessage>>('/support/messages', { cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  const { mutate: markRead } = useMutation({
    mutationFn: (number: number) => api.post<ThreadState>('/support/read', { number }),
    onSuccess: () => client.invalidateQueries({ queryKey: STATE_KEY }),
  });
  const appInFront = useSyncExternalStore(watchApp, () => AppState.currentState === 'active');
  const watching = useIsFocused() && appInFront;
  const connected = useAppState((app) => app.connection === 'connected');
  const unread = state?.unread ?? 0;
  const newest = newestNumber(history.data);
  useEffect(() => {
    if (watching && connected && unread > 0 && newest > 0) markRead(newest);
  }, [watching, connected, unread, newest, markRead]);

  const lines = useMemo(() => chatLines(history.data, queue), [history.data, queue]);
  const waits = [state?.waitingSince && Date.parse(state.waitingSince), queue[0]?.writtenAt];
  return { history, lines, waitingSince: waits.find((since): since is number => Boolean(since)) ?? null };
}
