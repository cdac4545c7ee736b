import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { StatusChip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { showError } from '@/components/ui/toast';
import { useChat } from '@/hooks/support/useChat';
import { useAppState } from '@/hooks/useAppState';
import { space } from '@/theme';
import { Composer } from './Composer';
import { UnansweredNotice } from './Helpline';
import { MessageList } from './MessageList';

/** The whole Support screen, as a tab or over an order. */
export function Chat({ header, orderId }: { header: ReactNode; orderId?: string }) {
  const { t } = useTranslation(['support', 'common']);
  const noSignal = useAppState(({ connection }) => connection === 'disconnected');
  const { history, lines, waitingSince } = useChat();
  const earlier = {
    busy: history.isFetchingNextPage,
    load: () => void history.fetchNextPage({ throwOnError: true }).catch(showError),
  };
  return (
    <Screen scroll={false} flush header={header} action={<Composer key={orderId} orderId={orderId} />}>
      {noSignal && lines.length > 0 && (
        <StatusChip tone="waiting" icon="cloud-offline" label={t('common:noSignal')} style={styles.signal} />
      )}
      {lines.length > 0 ? (
        <MessageList lines={lines} earlier={history.hasNextPage ? earlier : null} />
      ) : (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
          <QueryView query={history} flush>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('chat.emptyTitle')}
                text={t('chat.emptyText')}
              />
            )}
          </QueryView>
        </ScrollView>
      )}
      {waitingSince !== null && <UnansweredNotice since={waitingSince} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  signal: { alignSelf: 'center', marginVertical: space.xs },
});
