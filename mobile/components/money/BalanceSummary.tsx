import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BalanceCard } from '@/components/ui/BalanceCard';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { usePayoutMethods } from '@/hooks/usePayoutMethods';
import { destinationName } from './destination';
import { Section } from './Section';

export function BalanceSummary({ balance }: { balance: number }) {
  const { t } = useTranslation('money');
  const { navigate } = useNavigation();
  const methods = usePayoutMethods().data;
  const [defaultMethod] = methods ?? [];
  return (
    <Section>
      <BalanceCard label={t('balance')} amount={balance}>
        {defaultMethod && (
          <Text variant="small" muted>
            {t('earnings.paidOnMonday', { method: destinationName(defaultMethod) })}
          </Text>
        )}
      </BalanceCard>
      {balance < 0 && <Notice text={t('owed')} />}
      {balance > 0 && methods?.length === 0 && (
        <Notice
          title={t('methods.none')}
          text={t('earnings.needsMethod')}
          action={{ label: t('methods.add'), onPress: () => navigate('PayoutMethod') }}
        />
      )}
      <Row wrap>
        <SoftButton
          icon="card-outline"
          label={t('methods.title')}
          onPress={() => navigate('PayoutMethods')}
          style={styles.link}
        />
        <SoftButton
          icon="trophy-outline"
          label={t('incentives.title')}
          onPress={() => navigate('Incentives')}
          style={styles.link}
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, maxWidth: '100%' } });
