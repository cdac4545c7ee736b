import { maskPhone } from '@partner/domain/rules/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme';

interface DetailsToggleProps {
  phone: string | null;
  open: boolean;
  onPress: () => void;
}

/** Does by a tap what dragging the sheet does. */
export function DetailsToggle({ phone, open, onPress }: DetailsToggleProps) {
  const { t } = useTranslation('delivery');
  return (
    <Tappable aria-expanded={open} onPress={onPress} style={styles.toggle}>
      <Fill>
        <Text variant="small" muted>
          {phone && maskPhone(phone)}
        </Text>
      </Fill>
      <Text variant="small" weight="semibold" color={colors.action}>
        {t(open ? 'details.less' : 'details.more')}
      </Text>
      <Icon name={open ? 'chevron-down' : 'chevron-up'} size={18} color={colors.action} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: -space.m },
});
