import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useUnreadSupport } from '@/hooks/useUnreadSupport';
import { colors, space } from '@/theme';

/** There are no tabs before approval, so Support and Settings are reached from here. */
export function JoiningHeader({ title }: { title: string }) {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const unread = useUnreadSupport();
  const support = t('common:tabs.Support');
  return (
    <Header
      title={title}
      right={
        <Row style={styles.buttons}>
          <IconButton
            icon={unread ? 'mail-unread' : 'chatbubbles-outline'}
            color={unread ? colors.danger : undefined}
            label={unread ? t('common:unread', { tab: support, count: unread }) : support}
            onPress={() => navigation.navigate('SupportChat')}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { gap: 0, marginRight: -space.m } });
