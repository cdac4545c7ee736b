import type { InboxQuery, InboxThread } from '@partner/domain/contract/support';
import { formatPhone } from '@partner/domain/rules/phone';
import Link from 'next/link';
import { useState } from 'react';
import { sentenceCase } from '@/lib/format';
import { usePaged } from '@/lib/live';
import { Ago } from '@/ui/Ago';
import { Card } from '@/ui/Card';
import { FilterChips } from '@/ui/Filters';
import { Empty, Loaded } from '@/ui/States';
import { Pager } from '@/ui/Table';

const STATES = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'answered', label: 'Answered' },
] as const;

const PREVIEW_LENGTH = 70;

function previewOf({ issue, body }: InboxThread['lastMessage']): string {
  const letters = Array.from(new Intl.Segmenter().segment(body), ({ segment }) => segment);
  const text = letters.length > PREVIEW_LENGTH ? `${letters.slice(0, PREVIEW_LENGTH).join('')}…` : body;
  return [issue && sentenceCase(issue), text].filter(Boolean).join(': ') || 'Photo';
}

function ThreadRow({ thread, open }: { thread: InboxThread; open: boolean }) {
  return (
    <Link
      href={`/support/?partner=${thread.partnerId}`}
      aria-current={open}
      className={`block px-4 py-3 text-sm hover:bg-page ${open ? 'bg-tint' : ''}`}
    >
      <span className="flex flex-wrap items-baseline justify-between gap-x-3">
        <span className="font-semibold wrap-anywhere">{thread.name ?? formatPhone(thread.phone)}</span>
        <span className={thread.waitingSince ? 'font-medium text-waiting' : 'text-muted'}>
          <Ago at={thread.waitingSince ?? thread.lastMessage.sentAt} />
        </span>
      </span>
      <span className="block text-muted wrap-anywhere">{previewOf(thread.lastMessage)}</span>
    </Link>
  );
}

export function InboxList({ open, className }: { open: string | null; className: string }) {
  const [state, setState] = useState<InboxQuery['state']>('waiting');
  const list = usePaged<InboxThread>('support', '/ops/support/threads', { state, limit: 20 });
  return (
    <div className={`min-w-0 space-y-3 ${className}`}>
      <Card
        flush
        title="Inbox"
        actions={<FilterChips label="Threads" options={STATES} value={state} onChange={setState} />}
      >
        <Loaded query={list.result}>
          {({ items }) =>
            items.length === 0 ? (
              <Empty title={state === 'waiting' ? 'Nobody is waiting' : 'Nothing is answered yet'}>
                A partner’s message appears under Waiting, with a sound.
              </Empty>
            ) : (
              <ul className="divide-y">
                {items.map((thread) => (
                  <li key={thread.partnerId}>
                    <ThreadRow thread={thread} open={thread.partnerId === open} />
                  </li>
                ))}
              </ul>
            )
          }
        </Loaded>
      </Card>
      <Pager list={list} />
    </div>
  );
}
