import { shiftDay, type Day } from '@partner/domain/rules/time';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterChip } from '@/components/ui/Chip';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme';

/** Enough to check every day of last week's payout. */
const DAYS = 14;

export function DayFilter({ day, onPick }: { day: Day | undefined; onPick: (day: Day | undefined) => void }) {
  const { t } = useTranslation('money');
  const format = useFormat();
  const today = useToday();
  const days = Array.from({ length: DAYS }, (_, back) => shiftDay(today, -back));
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="radiogroup" aria-label={t('orders.filter')} style={styles.chips}>
        <FilterChip label={t('orders.all')} chosen={!day} onPress={() => onPick(undefined)} />
        {days.map((each) => (
          <FilterChip
            key={each}
            label={format.day(each)}
            chosen={each === day}
            onPress={() => onPick(each)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
