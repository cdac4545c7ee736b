import type { SupportMessage } from '@partner/domain/contract/support';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useWording } from '@/hooks/useWording';
import type { QueuedMessage } from '@/services/state';
import { colors, radius, space } from '@/theme';
import { ChatPhoto, StoredPhoto } from './ChatPhoto';
import { LinkedOrderTag, OrderTag } from './OrderTag';

function Bubble({
  own,
  body,
  above,
  children,
}: {
  own: boolean;
  body: string;
  above: ReactNode;
  children: ReactNode;
}) {
  return (
    <View testID="message" style={[styles.bubble, own ? styles.own : styles.office]}>
      {above}
      {body ? <Text selectable>{body}</Text> : null}
      {children}
    </View>
  );
}

export function SentBubble({ message }: { message: SupportMessage }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  const own = message.senderRole === 'partner';
  return (
    <Bubble
      own={own}
      body={message.body}
      above={
        <>
          {message.orderCode && <OrderTag code={message.orderCode} />}
          {message.issue && <Text variant="label">{t(`issue.${message.issue}`)}</Text>}
          {message.imageUrl && <StoredPhoto key={message.imageUrl} url={message.imageUrl} />}
        </>
      }
    >
      <Text variant="caption" muted>
        {t(own ? 'chat.sent' : 'chat.office')} · {format.moment(message.sentAt)}
      </Text>
    </Bubble>
  );
}

export function QueuedBubble({ message }: { message: QueuedMessage }) {
  const { t } = useTranslation(['support', 'common']);
  const { messages } = useServices();
  const wording = useWording();
  const { id, state } = message;
  return (
    <Bubble
      own
      body={message.body}
      above={
        <>
          {message.orderId && <LinkedOrderTag orderId={message.orderId} />}
          {message.imageUri && <ChatPhoto key={id} source={{ uri: message.imageUri }} />}
        </>
      }
    >
      {state === 'refused' ? (
        <>
          <Text role="alert" variant="small" color={colors.danger}>
            {t('chat.failed')} · {wording.error({ code: message.refusal })}
          </Text>
          <Row wrap>
            <SoftButton
              kind="white"
              label={t('common:retry')}
              onPress={() => messages.retry(id).catch(showError)}
            />
            <SoftButton
              kind="white"
              label={t('chat.discard')}
              onPress={() => messages.discard(id).catch(showError)}
            />
          </Row>
        </>
      ) : (
        <Text variant="caption" muted>
          {t(`chat.${state}`)}
        </Text>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    marginHorizontal: space.gutter,
    marginVertical: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    gap: space.xs,
    borderRadius: radius.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.tint, borderBottomRightRadius: space.xs },
  office: { alignSelf: 'flex-start', backgroundColor: colors.fill, borderBottomLeftRadius: space.xs },
});
