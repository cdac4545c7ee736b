import { useNow } from '@/lib/clock';
import { useConfig } from '@/lib/config';
import { formatDateTime, formatDuration } from '@/lib/format';

/** "4 min ago", by the server's clock. */
export function Ago({ at }: { at: string }) {
  const now = useNow(5000) + (useConfig()?.clockGapMs ?? 0);
  const age = now - Date.parse(at);
  return (
    <time dateTime={at} title={formatDateTime(at)} className="whitespace-nowrap">
      {age < 10_000 ? 'just now' : `${formatDuration(age)} ago`}
    </time>
  );
}
