import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DocumentList } from '@/components/account/DocumentList';
import { JoiningHeader } from '@/components/account/JoiningHeader';
import { SubmitDocuments } from '@/components/account/SubmitDocuments';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useDocuments } from '@/hooks/useDocuments';
import { usePartner } from '@/hooks/usePartner';
import { space } from '@/theme';

const LOOKS = {
  pending: { icon: 'time', tone: 'waiting' },
  approved: { icon: 'checkmark-circle', tone: 'good' },
  rejected: { icon: 'alert-circle', tone: 'bad' },
  suspended: { icon: 'pause-circle', tone: 'bad' },
} as const;

export function VerificationStatusScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const services = useServices();
  const documents = useDocuments();
  const partner = usePartner();
  const { statusReason } = partner;
  const status = partner.status === 'registering' ? 'pending' : partner.status;
  const shownAtDocument = documents.data?.some(({ rejectReason }) => rejectReason === statusReason);

  return (
    <Screen
      header={<JoiningHeader title={t('status.title')} />}
      action={status === 'rejected' && <SubmitDocuments documents={documents.data} />}
      onRefresh={() => Promise.all([services.refresh(), documents.refetch()])}
    >
      <View role="status" style={styles.verdict}>
        <IconBadge size={80} {...LOOKS[status]} />
        <Text variant="heading" centered>
          {t(`status.${status}.title`)}
        </Text>
        <Text muted centered>
          {t(`status.${status}.text`)}
        </Text>
      </View>
      {statusReason && !shownAtDocument ? (
        <Notice tone="bad" text={t('status.reason', { reason: statusReason })} />
      ) : null}
      <DocumentList query={documents} />
      <SoftButton kind="link" label={t('details.edit')} onPress={() => navigation.navigate('EditDetails')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ verdict: { alignItems: 'center', gap: space.s } });
