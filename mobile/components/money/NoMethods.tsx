import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoMethods() {
  const { t } = useTranslation('money');
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="card-outline"
      title={t('methods.none')}
      text={t('methods.noneText')}
      action={{ label: t('methods.add'), onPress: () => navigate('PayoutMethod') }}
    />
  );
}
