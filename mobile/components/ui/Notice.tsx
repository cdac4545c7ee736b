import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { SoftButton } from './SoftButton';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  moving: 'information-circle',
  waiting: 'warning',
  bad: 'alert-circle',
  neutral: 'information-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  children?: ReactNode;
}

export function Notice({ tone = 'waiting', icon = ICONS[tone], title, text, action, children }: NoticeProps) {
  const { fill, text: color } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Row>
        <Icon name={icon} color={color} />
        <Fill>
          {title ? (
            <Text variant="small" weight="bold" color={color}>
              {title}
            </Text>
          ) : null}
          {text ? (
            <Text variant="small" color={color}>
              {text}
            </Text>
          ) : null}
        </Fill>
      </Row>
      {action && <SoftButton kind="white" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: radius.card, padding: space.m, gap: space.s } });
