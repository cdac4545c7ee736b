import { formatPhone } from '@partner/domain/rules/phone';
import { formatVehicleNumber } from '@partner/domain/rules/registration';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignOutRow } from '@/components/support/SignOutRow';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/Header';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Fill, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useAppState } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

const STANDING = {
  approved: { tone: 'good', key: 'profile.approved' },
  suspended: { tone: 'bad', key: 'profile.suspended' },
  rejected: { tone: 'bad', key: 'profile.rejected' },
  registering: { tone: 'waiting', key: 'profile.inReview' },
  pending: { tone: 'waiting', key: 'profile.inReview' },
} as const;

export function ProfileScreen() {
  const { t } = useTranslation(['support', 'common']);
  const { navigate } = useNavigation();
  const format = useFormat();
  const partner = useAppState((state) => state.partner);
  if (!partner) return null;

  const { tone, key } = STANDING[partner.status];
  const facts = [
    [t('profile.vehicle'), partner.vehicleType && t(`common:vehicle.${partner.vehicleType}`)],
    [t('profile.vehicleNumber'), partner.vehicleNumber && formatVehicleNumber(partner.vehicleNumber)],
    [t('profile.dob'), partner.dob && format.fullDate(partner.dob)],
    [t('profile.pincode'), partner.pincode],
    [t('profile.joined'), format.fullDate(partner.createdAt)],
  ] as const;

  return (
    <Screen flush header={<TabHeader title={t('profile.title')} />}>
      <View style={styles.top}>
        <Row>
          <IconBadge icon="person" size={56} />
          <Fill style={styles.who}>
            <Text variant="title">{partner.name}</Text>
            <Text muted>{formatPhone(partner.phone)}</Text>
            <StatusChip tone={tone} label={t(key)} />
          </Fill>
        </Row>
        <Card kind="grey">
          {facts.map(([label, value]) =>
            value ? <ValueRow key={label} label={label} value={value} /> : null,
          )}
        </Card>
      </View>
      <ListRow icon="create-outline" title={t('profile.edit')} onPress={() => navigate('EditDetails')} />
      <ListRow
        icon="document-text-outline"
        title={t('profile.documents')}
        onPress={() => navigate('Documents')}
      />
      <ListRow
        icon="phone-portrait-outline"
        title={t('profile.readiness')}
        subtitle={t('profile.readinessHelp')}
        onPress={() => navigate('Readiness')}
      />
      <ListRow icon="settings-outline" title={t('settings.title')} onPress={() => navigate('Settings')} />
      <SignOutRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.gutter, paddingVertical: space.s, gap: space.l },
  who: { gap: space.xs },
});
