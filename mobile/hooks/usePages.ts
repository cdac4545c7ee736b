import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

const PAGE_SIZE = 30;

/** A paged list, keyed by its path. Only the screen in front reads it again, which saves data. */
export function usePages<Kept extends { nextCursor: string | null }, Answer extends Kept = Kept>(
  path: string,
  filter: Record<string, string | undefined> = {},
  keep: (answer: Answer) => Kept = (answer) => answer,
) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [path, 'pages', filter],
    queryFn: async ({ pageParam }) =>
      keep(await api.get<Answer>(path, { ...filter, limit: PAGE_SIZE, cursor: pageParam })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
  });
}
