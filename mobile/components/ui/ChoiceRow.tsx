import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Fill } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChoiceRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  chosen: boolean;
  onPress: () => void;
}

export function ChoiceRow({ label, detail, icon, chosen, onPress }: ChoiceRowProps) {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.row, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={22} color={chosen ? colors.action : colors.text} />}
      <Fill>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="small" muted>
            {detail}
          </Text>
        ) : null}
      </Fill>
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={chosen ? colors.action : colors.secondary}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: colors.fill,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.fill,
  },
  chosen: { backgroundColor: colors.tintPale, borderColor: colors.action },
});
