import { OFFER_LIFE_MS } from '@partner/domain/rules/dispatch';
import { SECOND } from '@partner/domain/rules/time';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useHaptics } from '@/hooks/useHaptics';
import { useServerNow } from '@/hooks/useServerNow';
import { colors } from '@/theme';

const SIZE = 76;
const STROKE = 7;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;
const HURRY_S = 5;

/** Reads the clock on every tick, so timers that were frozen cannot make it wrong. */
export function Countdown({ deadline }: { deadline: number }) {
  const { t } = useTranslation('delivery');
  const haptics = useHaptics();
  const leftMs = Math.min(OFFER_LIFE_MS, Math.max(0, deadline - useServerNow(250)));
  const seconds = Math.ceil(leftMs / SECOND);
  const hurry = seconds <= HURRY_S;

  const tick = useEffectEvent(() => haptics('tick'));
  useEffect(() => {
    if (seconds > 0 && seconds <= HURRY_S) tick();
  }, [seconds]);

  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
  return (
    <View
      accessible
      role="timer"
      aria-label={t('offer.secondsLeft', { count: seconds })}
      style={styles.countdown}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ring} stroke={colors.border} />
          <Circle
            {...ring}
            stroke={hurry ? colors.danger : colors.action}
            strokeLinecap="round"
            strokeDasharray={[ROUND, ROUND]}
            strokeDashoffset={ROUND * (1 - leftMs / OFFER_LIFE_MS)}
          />
        </Svg>
      </View>
      <Text variant="display" color={hurry ? colors.danger : colors.text} maxFontSizeMultiplier={1}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
