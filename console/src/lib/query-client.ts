import type { StaffTopic } from '@partner/domain/contract/events';
import { QueryClient, type Query } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly StaffTopic[] };
  }
}

const PAUSE_BETWEEN_READS_MS = 400;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The server may be on this machine or the office network, so the browser's idea of "offline" is no guide.
      networkMode: 'always',
      // A retry waits for a hidden tab to be shown, and would silence its alerts. Polls and reconnects try again instead.
      retry: false,
    },
  },
});

const due = new Set<StaffTopic | 'all'>();
let reading = false;

/** Reads the live queries of some topics again. A burst of changes costs one read, and one more after it. */
export async function readAgain(topics: readonly (StaffTopic | 'all')[] = ['all']): Promise<void> {
  topics.forEach((topic) => due.add(topic));
  if (reading) return;
  reading = true;
  while (due.size > 0) {
    const batch = new Set(due);
    due.clear();
    const predicate = ({ meta }: Query) =>
      meta !== undefined && (batch.has('all') || meta.topics.some((topic) => batch.has(topic)));
    // A read that began before the change would bring the old state.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
    await new Promise((resume) => setTimeout(resume, PAUSE_BETWEEN_READS_MS));
  }
  reading = false;
}
