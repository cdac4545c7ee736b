import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={80} color={colors.border} />
      <Text variant="title" centered>
        {title}
      </Text>
      {text ? (
        <Text muted centered>
          {text}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter, gap: space.s },
  action: { marginTop: space.m, minWidth: 200 },
});
