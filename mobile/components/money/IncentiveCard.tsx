import type { Incentive } from '@partner/domain/contract/incentives';
import { formatRupees } from '@partner/domain/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { IconBadge } from '@/components/ui/IconBadge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme';

export function IncentiveProgress({ incentive }: { incentive: Incentive }) {
  const { t } = useTranslation('money');
  const { progress, target, bonus, achievedAt, state } = incentive;
  const label = t('incentives.progress', { progress, count: target });
  return (
    <View style={styles.progress}>
      <Row>
        <Fill>
          <Text variant="small" muted>
            {label}
          </Text>
        </Fill>
        <Text weight="bold" color={state === 'ended' && !achievedAt ? colors.secondary : colors.action}>
          {formatRupees(bonus, { signed: true })}
        </Text>
      </Row>
      <ProgressBar label={label} value={progress} max={target} />
      {achievedAt && <StatusChip tone="good" icon="checkmark-circle" label={t('incentives.earned')} />}
    </View>
  );
}

export function IncentiveCard({ incentive, onPress }: { incentive: Incentive; onPress?: () => void }) {
  const { t } = useTranslation('money');
  const format = useFormat();
  const { title, state, windows, startsAt, endsAt } = incentive;
  // The end is exclusive, and "11:59 pm" is clearer than the midnight of the next day.
  const lastMoment = format.moment(Date.parse(endsAt) - 1);
  const clockTime = (time: string) => format.time(`2000-01-01T${time}:00+05:30`);
  const hours = windows.map(({ from, to }) =>
    t('incentives.window', { from: clockTime(from), to: clockTime(to) }),
  );
  const terms = [
    state === 'upcoming' && t('incentives.starts', { time: format.moment(startsAt) }),
    t(state === 'ended' ? 'incentives.ended' : 'incentives.ends', { time: lastMoment }),
    hours.length > 0 && t('incentives.hours', { hours: hours.join(', ') }),
  ];
  return (
    <Card onPress={onPress}>
      <Row>
        <IconBadge icon="trophy" tone={state === 'ended' ? 'neutral' : 'waiting'} />
        <Fill>
          <Text variant="label">{title}</Text>
          <Text variant="small" muted>
            {terms.filter(Boolean).join('\n')}
          </Text>
        </Fill>
      </Row>
      <IncentiveProgress incentive={incentive} />
    </Card>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.s } });
