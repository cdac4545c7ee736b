import { formatRupees } from '@partner/domain/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

interface BalanceCardProps {
  label: string;
  /** In paise; undefined while it is not known. */
  amount: number | undefined;
  children?: ReactNode;
}

export function BalanceCard({ label, amount, children }: BalanceCardProps) {
  return (
    <Card kind="grey" style={styles.card}>
      <View>
        <Text muted>{label}</Text>
        <Text variant="money" color={colors.action}>
          {amount === undefined ? '–' : formatRupees(amount)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.gutter, gap: space.m } });
