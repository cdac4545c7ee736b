import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Colours other than a tone's. */
  paint?: { fill: string; text: string };
}

export function IconBadge({ icon, tone = 'good', size = 40, paint = tones[tone] }: IconBadgeProps) {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: paint.fill }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={paint.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
