import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

/**
 * One part of the unsent message, empty when there is none. It also lives in the partner's query cache, so it
 * outlasts leaving the screen. The screen reads local state, because the cache answers a tick late.
 */
export function useDraft(part: 'text' | 'photo'): [string, (value: string) => void] {
  const client = useQueryClient();
  const [value, setValue] = useState('');
  useQuery({
    queryKey: ['support', 'draft', part],
    queryFn: skipToken,
    notifyOnChangeProps: [],
    // The text is saved, since Android may close the app behind the camera. A photo's file is temporary.
    meta: { persist: part === 'text' },
  });
  useFocusEffect(
    useCallback(
      () => setValue(client.getQueryData<string>(['support', 'draft', part]) ?? ''),
      [client, part],
    ),
  );
  return [
    value,
    (next) => {
      setValue(next);
      client.setQueryData(['support', 'draft', part], next);
    },
  ];
}
