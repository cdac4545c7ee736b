import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useAppState } from '@/hooks/useAppState';

/** Stands in for the online toggle of a partner who is suspended, or back in review with an order in hand. */
export function StatusNotice() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const partner = useAppState((state) => state.partner);
  if (!partner || partner.status === 'approved' || partner.status === 'registering') return null;
  const { status, statusReason } = partner;
  return (
    <Notice
      tone={status === 'pending' ? 'waiting' : 'bad'}
      title={t(`status.${status}.title`)}
      text={statusReason ? t('status.reason', { reason: statusReason }) : t(`status.${status}.text`)}
      action={{ label: t('status.title'), onPress: () => navigation.navigate('Documents') }}
    />
  );
}
