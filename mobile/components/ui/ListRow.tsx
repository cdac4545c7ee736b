import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Fill } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Before the chevron: an amount, a chip, or (on a row without `onPress`) a control. */
  right?: ReactNode;
  /** Under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
}

/** Runs from edge to edge: put it in a `flush` Screen. */
export function ListRow({ title, subtitle, icon, right, children, onPress, danger }: ListRowProps) {
  const color = danger ? colors.danger : colors.text;
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <Fill>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" muted>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Fill>
      {right}
      {onPress && <Icon name="chevron-forward" color={colors.secondary} />}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.l,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
