import { StyleSheet } from 'react-native';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** For the total of a sum. */
  strong?: boolean;
}

export function ValueRow({ label, value, strong }: ValueRowProps) {
  return (
    <Row>
      <Fill>
        <Text variant={strong ? 'label' : 'small'} muted={!strong}>
          {label}
        </Text>
      </Fill>
      <Text weight={strong ? 'bold' : 'semibold'} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '60%', textAlign: 'right' } });
