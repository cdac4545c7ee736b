import type { DeskMessage } from '@partner/domain/contract/support';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { chatbubblesOutline } from 'ionicons/icons';
import { formatDateTime, sentenceCase } from '@/lib/format';
import { Button } from '@/ui/Button';
import { PrivateImage } from '@/ui/PrivateImage';
import { Empty, Loaded } from '@/ui/States';

interface Props {
  /** Newest first. */
  history: UseInfiniteQueryResult<DeskMessage[]>;
  onOrder: (orderId: string) => void;
}

function Bubble({ message, onOrder }: { message: DeskMessage } & Pick<Props, 'onOrder'>) {
  const { orderId, author } = message;
  return (
    <article
      className={`w-fit max-w-[85%] space-y-1 rounded-xl px-3.5 py-2 ${author ? 'ml-auto bg-tint' : 'bg-fill'}`}
    >
      {orderId && (
        <button type="button" className="link min-h-6 text-sm" onClick={() => onOrder(orderId)}>
          Order {message.orderCode}
        </button>
      )}
      {message.issue && <p className="font-semibold">Reported: {sentenceCase(message.issue)}</p>}
      {message.imageUrl && (
        <PrivateImage
          src={message.imageUrl}
          alt={`Photo from ${author ?? 'the partner'}`}
          className="h-40 max-w-full rounded-lg object-contain"
        />
      )}
      {message.body && <p className="wrap-anywhere whitespace-pre-wrap">{message.body}</p>}
      <p className="text-xs text-muted">
        {author ?? 'Partner'} · {formatDateTime(message.sentAt)}
      </p>
    </article>
  );
}

export function Messages({ history, onOrder }: Props) {
  return (
    // A reversed column starts scrolled to its end and stays there as messages arrive.
    <div
      role="log"
      aria-label="Messages"
      tabIndex={0}
      className="flex h-[max(16rem,100dvh-27rem)] flex-col-reverse overflow-y-auto"
    >
      <div className="space-y-2 p-4">
        {history.hasNextPage && (
          <Button
            small
            className="w-full"
            busy={history.isFetchingNextPage}
            onClick={() => history.fetchNextPage()}
          >
            Earlier messages
          </Button>
        )}
        <Loaded query={history as UseQueryResult<DeskMessage[]>}>
          {(messages) =>
            messages.length === 0 ? (
              <Empty icon={chatbubblesOutline} title="No messages yet" />
            ) : (
              [...messages]
                .reverse()
                .map((message) => <Bubble key={message.id} message={message} onOrder={onOrder} />)
            )
          }
        </Loaded>
      </div>
    </div>
  );
}
