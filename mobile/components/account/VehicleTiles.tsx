import { VEHICLE_TYPES } from '@partner/domain/rules/partners';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { DetailsValues } from '@/hooks/useDetailsForm';
import { colors, radius, space } from '@/theme';
import { VehicleIcon } from './VehicleIcon';

export function VehicleTiles({ control }: { control: Control<DetailsValues> }) {
  const { t } = useTranslation(['account', 'common']);
  const { field, fieldState } = useController({
    control,
    name: 'vehicleType',
    rules: { required: 'required' },
  });
  return (
    <View style={styles.field}>
      <Text variant="small" weight="semibold">
        {t('details.vehicleType')}
      </Text>
      <Row wrap role="radiogroup" aria-label={t('details.vehicleType')}>
        {VEHICLE_TYPES.map((type) => {
          const chosen = field.value === type;
          const color = chosen ? colors.action : colors.text;
          return (
            <Tappable
              key={type}
              role="radio"
              aria-checked={chosen}
              onPress={() => field.onChange(type)}
              style={[styles.tile, chosen && styles.chosen]}
            >
              <VehicleIcon type={type} color={color} />
              <Text variant="small" weight="semibold" color={color}>
                {t(`common:vehicle.${type}`)}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      {fieldState.error && (
        <Text role="alert" variant="small" color={colors.danger}>
          {t('details.chooseVehicle')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: 84,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  chosen: { backgroundColor: colors.tintPale, borderColor: colors.action },
});
