import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { Toggle } from '@/components/ui/Toggle';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/hooks/useAppState';

const SWITCHES = [
  { preference: 'alertSound', name: 'sound', icon: 'volume-high-outline' },
  { preference: 'alertVibration', name: 'vibration', icon: 'pulse-outline' },
] as const;

export function NotificationsScreen() {
  const { t } = useTranslation('support');
  const services = useServices();
  const preferences = useAppState((state) => state.preferences);
  const test = () =>
    services.testAlert({ title: t('notifications.testTitle'), body: t('notifications.testBody') });
  return (
    <Screen
      flush
      header={<Header title={t('settings.notifications')} />}
      action={
        <>
          {!preferences.alertSound && !preferences.alertVibration && (
            <Notice text={t('notifications.silent')} />
          )}
          <Button icon="notifications" label={t('notifications.test')} onPress={test} />
        </>
      }
    >
      {SWITCHES.map(({ preference, name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`notifications.${name}`)}
          subtitle={t(`notifications.${name}Help`)}
          right={
            <Toggle
              label={t(`notifications.${name}`)}
              value={preferences[preference]}
              onChange={(on) =>
                services
                  .setPreferences({ [preference]: on })
                  .catch(() => showToast(t('settings.couldNotSave')))
              }
            />
          }
        />
      ))}
    </Screen>
  );
}
