import { useTranslation } from 'react-i18next';
import { Chat } from '@/components/support/Chat';
import { HelplineButton } from '@/components/support/Helpline';
import { TabHeader } from '@/components/ui/Header';

export function SupportScreen() {
  const { t } = useTranslation('support');
  return (
    <Chat
      header={<TabHeader title={t('chat.title')} subtitle={t('chat.subtitle')} right={<HelplineButton />} />}
    />
  );
}
