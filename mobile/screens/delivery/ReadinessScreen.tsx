import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemNotice } from '@/components/dashboard/ProblemNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Fill, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/hooks/useAppState';
import type { ReadinessProblem } from '@/services/state';
import { colors } from '@/theme';

type Check = 'location' | 'gps' | 'alerts' | 'background' | 'battery';

/** Each check passes when it has none of its problems. */
const CHECKS: [Check, ReadinessProblem[]][] = [
  ['location', ['location_denied', 'location_blocked', 'approximate_location', 'location_off']],
  ['gps', ['stale_gps', 'weak_gps']],
  ['alerts', ['alerts_muted']],
  ['background', ['background_denied', 'location_denied', 'location_blocked', 'tracking_gap']],
  ['battery', ['battery_saver', 'battery_restricted']],
];

export function ReadinessScreen() {
  const { t } = useTranslation('dashboard');
  const { readiness, testAlert } = useServices();
  const problems = useAppState((state) => state.readiness);
  const hasFix = useAppState((state) => state.position !== null);
  useEffect(() => void readiness.check().catch(showError), [readiness]);

  const passed = CHECKS.filter(
    ([check, faults]) => (check !== 'gps' || hasFix) && !faults.some((fault) => problems.includes(fault)),
  );
  const ring = () => testAlert({ title: t('readiness.testTitle'), body: t('readiness.testBody') });

  return (
    <Screen
      header={<Header title={t('readiness.title')} />}
      action={<Button icon="notifications" label={t('readiness.test')} onPress={ring} />}
      onRefresh={() => readiness.check()}
    >
      {problems.length === 0 && <Notice tone="good" title={t('readiness.ready')} />}
      {problems.map((problem) => (
        <ProblemNotice key={problem} problem={problem} />
      ))}
      {passed.map(([check]) => (
        <Row key={check}>
          <Icon name="checkmark-circle" size={24} color={colors.action} />
          <Fill>
            <Text>{t(`readiness.passed.${check}`)}</Text>
          </Fill>
        </Row>
      ))}
      {!hasFix && <Text muted>{t('readiness.gpsLater')}</Text>}
      {readiness.brand && (
        <Card kind="grey">
          <Text variant="label">{t(`brand.${readiness.brand}.title`)}</Text>
          <Text>{t(`brand.${readiness.brand}.steps`)}</Text>
          <Text variant="small" muted>
            {t('brand.varies')}
          </Text>
        </Card>
      )}
    </Screen>
  );
}
