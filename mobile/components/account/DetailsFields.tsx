import { parseHomePincode } from '@partner/domain/rules/malda/pincodes';
import {
  formatBirthDate,
  hasMotor,
  parseBirthDate,
  parseName,
  parseVehicleNumber,
} from '@partner/domain/rules/registration';
import { indiaDay } from '@partner/domain/rules/time';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { useServices } from '@/contexts/ServicesContext';
import type { DetailsValues } from '@/hooks/useDetailsForm';
import { DatePickerButton } from './DatePickerButton';
import { VehicleTiles } from './VehicleTiles';

export function DetailsFields({ form: { control, setValue } }: { form: UseFormReturn<DetailsValues> }) {
  const { t } = useTranslation('account');
  const { clock } = useServices();
  const [dob, vehicleType] = useWatch({ control, name: ['dob', 'vehicleType'] });
  const pickDate = (day: string) =>
    setValue('dob', formatBirthDate(day), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <Field
        control={control}
        name="name"
        label={t('details.name')}
        placeholder={t('details.namePlaceholder')}
        rule={parseName}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field
        control={control}
        name="dob"
        label={t('details.dob')}
        placeholder={t('details.dobPlaceholder')}
        rule={(text) => parseBirthDate(text, indiaDay(clock.now()))}
        inputMode="decimal"
        suffix={<DatePickerButton text={dob} onPick={pickDate} />}
      />
      <VehicleTiles control={control} />
      {vehicleType && hasMotor(vehicleType) && (
        <Field
          control={control}
          name="vehicleNumber"
          label={t('details.vehicleNumber')}
          placeholder="WB 66 AB 1234"
          rule={(text, values) => parseVehicleNumber(text, values.vehicleType)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <Field
        control={control}
        name="pincode"
        label={t('details.pincode')}
        hint={t('details.pincodeHint')}
        rule={parseHomePincode}
        inputMode="numeric"
        autoComplete="postal-code"
      />
    </>
  );
}
