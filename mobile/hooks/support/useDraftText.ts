import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

const TEXT_KEY = ['support', 'draft'];

/**
 * The text lives in the partner's saved query cache too, so it outlasts leaving the screen and Android
 * closing the app behind the camera. The box reads local state, because the cache answers a tick late.
 */
export function useDraftText(): [string, (text: string) => void] {
  const client = useQueryClient();
  const [text, setText] = useState('');
  // Keeps the entry from being collected while the screen is open.
  useQuery({ queryKey: TEXT_KEY, queryFn: skipToken, notifyOnChangeProps: [] });
  useFocusEffect(useCallback(() => setText(client.getQueryData<string>(TEXT_KEY) ?? ''), [client]));
  return [
    text,
    (typed) => {
      setText(typed);
      client.setQueryData(TEXT_KEY, typed);
    },
  ];
}
