import { STAGES, type Stage } from '@partner/domain/rules/stages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { colors, radius, space, tones } from '@/theme';
import { stepState, type StepState } from './progress';

const STAGE_ICONS: Record<Stage, IconName> = {
  at_pickup: 'storefront',
  picked_up: 'bag-check',
  at_drop: 'home',
  delivered: 'checkmark-done',
};

const LOOKS: Record<StepState, { fill: string; ring: string; ink: string; icon?: IconName }> = {
  confirmed: { fill: colors.action, ring: colors.action, ink: colors.inverse, icon: 'checkmark' },
  saved: { fill: tones.waiting.fill, ring: tones.waiting.text, ink: tones.waiting.text, icon: 'time' },
  refused: { fill: tones.bad.fill, ring: tones.bad.text, ink: tones.bad.text, icon: 'alert' },
  current: { fill: colors.page, ring: colors.action, ink: colors.action },
  later: { fill: colors.fill, ring: colors.border, ink: colors.secondary },
};

const CIRCLE = 36;

function Step({ stage }: { stage: Stage }) {
  const { t } = useTranslation('delivery');
  const state = useAppState(({ delivery }) => (delivery ? stepState(delivery, stage) : 'later'));
  const { fill, ring, ink, icon = STAGE_ICONS[stage] } = LOOKS[state];
  const plain = state === 'later' || state === 'confirmed';
  const label = t(`step.${stage}`);
  return (
    <View accessible role="listitem" aria-label={`${label}: ${t(`stepState.${state}`)}`} style={styles.step}>
      {stage !== STAGES[0] && <View style={[styles.link, { backgroundColor: ring }]} />}
      <View style={[styles.circle, { backgroundColor: fill, borderColor: ring }]}>
        <Icon name={icon} size={18} color={ink} />
      </View>
      <Text
        variant="caption"
        weight={plain ? 'regular' : 'bold'}
        color={plain ? colors.secondary : ink}
        centered
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </View>
  );
}

export function Stepper() {
  return (
    <View role="list" style={styles.steps}>
      {STAGES.map((stage) => (
        <Step key={stage} stage={stage} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    marginHorizontal: -space.s,
    paddingBottom: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    userSelect: 'none',
  },
  step: { flex: 1, alignItems: 'center', gap: 2 },
  link: {
    position: 'absolute',
    top: CIRCLE / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: CIRCLE / 2,
  },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
  },
});
