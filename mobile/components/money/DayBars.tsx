import type { DayEarnings } from '@partner/domain/contract/earnings';
import { formatRupees } from '@partner/domain/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme';

const TALLEST = 72;
const SHORTEST = 3;

/** Seven amounts do not fit over the bars on a small phone, so the chosen day's is written under them. */
export function DayBars({ days }: { days: DayEarnings[] }) {
  const { t } = useTranslation('money');
  const format = useFormat();
  const [picked, pick] = useState<string>();
  const best = Math.max(1, ...days.map(({ earned }) => earned));
  const chosen = days.find(({ day }) => day === picked) ?? days.filter(({ earned }) => earned !== 0).at(-1);
  const describe = ({ day, earned, deliveries }: DayEarnings) =>
    t('earnings.bar', {
      day: `${format.weekday(day)} ${format.date(day)}`,
      amount: formatRupees(earned),
      count: deliveries,
    });

  return (
    <View>
      <View role="radiogroup" aria-label={t('orders.filter')} style={styles.bars}>
        {days.map((each) => (
          <Tappable
            key={each.day}
            role="radio"
            aria-checked={each === chosen}
            aria-label={describe(each)}
            onPress={() => pick(each.day)}
            style={styles.day}
          >
            <View
              style={[
                styles.bar,
                { height: Math.max(SHORTEST, (TALLEST * each.earned) / best) },
                each.earned > 0 && { backgroundColor: each === chosen ? colors.headline : colors.leaf },
              ]}
            />
            <Text
              variant="caption"
              weight={each === chosen ? 'bold' : 'regular'}
              muted={each !== chosen}
              maxFontSizeMultiplier={1.1}
            >
              {format.weekday(each.day)}
            </Text>
          </Tappable>
        ))}
      </View>
      {chosen && (
        <Text variant="small" muted centered>
          {describe(chosen)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', marginHorizontal: -space.gutter / 2, marginBottom: space.xs },
  day: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  bar: { width: 24, borderRadius: 6, backgroundColor: colors.border },
});
