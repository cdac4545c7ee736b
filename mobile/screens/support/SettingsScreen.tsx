import { useTranslation } from 'react-i18next';
import { SignOutRow } from '@/components/support/SignOutRow';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useLanguage } from '@/hooks/useLanguage';
import { usePasskeysAvailable } from '@/hooks/usePasskeys';
import { LANGUAGE_NAMES } from '@/locales/language-names';
import type { ScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('support');
  const { language } = useLanguage();
  const passkeys = usePasskeysAvailable();
  return (
    <Screen flush header={<Header title={t('settings.title')} />}>
      <ListRow
        icon="language-outline"
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <ListRow
        icon="notifications-outline"
        title={t('settings.notifications')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {passkeys && (
        <ListRow
          icon="key-outline"
          title={t('settings.passkeys')}
          onPress={() => navigation.navigate('Passkeys')}
        />
      )}
      <SignOutRow />
      <ListRow
        danger
        icon="trash-outline"
        title={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
