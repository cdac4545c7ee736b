import { useTranslation } from 'react-i18next';
import { Chat } from '@/components/support/Chat';
import { HelplineButton } from '@/components/support/Helpline';
import { Header } from '@/components/ui/Header';
import type { ScreenProps } from '@/navigation/types';

export function SupportChatScreen({ route }: ScreenProps<'SupportChat'>) {
  const { t } = useTranslation('support');
  return (
    <Chat
      orderId={route.params?.orderId}
      header={<Header title={t('chat.title')} right={<HelplineButton />} />}
    />
  );
}
