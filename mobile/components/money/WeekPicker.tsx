import { mondayOf, shiftDay, type Day } from '@partner/domain/rules/time';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

interface WeekPickerProps {
  week: Day;
  /** The newest week that can be shown. */
  latest: Day;
  onPick: (week: Day) => void;
}

export function WeekPicker({ week, latest, onPick }: WeekPickerProps) {
  const { t } = useTranslation('money');
  const format = useFormat();
  const thisWeek = mondayOf(useToday());
  const sunday = shiftDay(week, 6);
  const range = t('earnings.range', { from: format.date(week), to: format.date(sunday) });
  const name = { [thisWeek]: t('earnings.thisWeek'), [shiftDay(thisWeek, -7)]: t('earnings.lastWeek') }[week];
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('earnings.earlier')}
        onPress={() => onPick(shiftDay(week, -7))}
      />
      <Fill>
        <Text role="heading" variant="label" centered>
          {name ?? range}
        </Text>
        <Text variant="small" muted centered>
          {name ? range : sunday.slice(0, 4)}
        </Text>
      </Fill>
      <IconButton
        icon="chevron-forward"
        label={t('earnings.later')}
        disabled={week >= latest}
        onPress={() => onPick(shiftDay(week, 7))}
      />
    </Row>
  );
}
