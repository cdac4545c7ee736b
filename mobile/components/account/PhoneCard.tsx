import { formatPhone } from '@partner/domain/rules/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme';

export function PhoneCard({ phone }: { phone: string }) {
  const { t } = useTranslation('account');
  return (
    <Card kind="tint" style={styles.card}>
      <Text variant="small" muted centered>
        {t('signIn.phone')}
      </Text>
      <Text variant="button" color={colors.action} centered>
        {formatPhone(phone)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: space.m } });
