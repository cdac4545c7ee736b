import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SoftButton } from '@/components/ui/SoftButton';
import type { ChatLine } from '@/hooks/support/thread';
import { QueuedBubble, SentBubble } from './Bubbles';

const NEAR_END = 80;
const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  lines: ChatLine[];
  /** Null when the thread's first message is loaded. */
  earlier: { load: () => void; busy: boolean } | null;
}

export function MessageList({ lines, earlier }: MessageListProps) {
  const { t } = useTranslation('support');
  const list = useRef<FlashListRef<ChatLine>>(null);
  const atEnd = useRef(true);

  // What the partner has just written comes into view, however far back they had scrolled.
  const last = lines.at(-1);
  const justWritten = last && 'queued' in last ? last.key : null;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={lines}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) =>
        'sent' in item ? <SentBubble message={item.sent} /> : <QueuedBubble message={item.queued} />
      }
      maintainVisibleContentPosition={FROM_THE_BOTTOM}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        atEnd.current = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
      }}
      // The keyboard and the notices shorten the list, which would hide its newest message.
      onLayout={() => atEnd.current && list.current?.scrollToEnd({ animated: false })}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        earlier && (
          <SoftButton kind="link" label={t('chat.earlier')} busy={earlier.busy} onPress={earlier.load} />
        )
      }
    />
  );
}
