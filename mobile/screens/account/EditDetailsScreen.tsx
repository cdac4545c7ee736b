import { documentsToRecheck } from '@partner/domain/rules/documents';
import { parseDate, parseName, parseVehicleNumber } from '@partner/domain/rules/registration';
import type { Parsed } from '@partner/domain/rules/parsed';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailsFields } from '@/components/account/DetailsFields';
import { PhoneCard } from '@/components/account/PhoneCard';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useDetailsForm, type DetailsValues } from '@/hooks/useDetailsForm';
import { usePartner } from '@/hooks/usePartner';
import type { ScreenProps } from '@/navigation/types';

const valueOf = <T,>(parsed: Parsed<T>) => (parsed.ok ? parsed.value : null);

const cleaned = ({ name, dob, vehicleType, vehicleNumber }: DetailsValues) => ({
  name: valueOf(parseName(name)),
  dob: valueOf(parseDate(dob)),
  vehicleType,
  vehicleNumber: valueOf(parseVehicleNumber(vehicleNumber, vehicleType)),
});

export function EditDetailsScreen({ navigation }: ScreenProps<'EditDetails'>) {
  const { t } = useTranslation(['account', 'common']);
  const partner = usePartner();
  const [saved, setSaved] = useState(false);
  const [confirming, setConfirming] = useState(false);
  const { form, save, whenValid } = useDetailsForm(partner, () => setSaved(true));
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  useEffect(() => {
    if (saved && navigation.canGoBack()) navigation.goBack();
  }, [saved, navigation]);

  const saveOrAsk = whenValid((values) =>
    partner.status === 'approved' && documentsToRecheck(partner, cleaned(values)).length > 0
      ? setConfirming(true)
      : save(),
  );
  const confirm = () => {
    setConfirming(false);
    void save();
  };

  return (
    <Screen
      header={<Header title={t('details.edit')} />}
      action={<Button label={t('common:save')} onPress={saveOrAsk} busy={isSubmitting} />}
    >
      <PhoneCard phone={partner.phone} />
      <DetailsFields form={form} />
      {confirming && (
        <ConfirmDialog
          icon="time"
          tone="waiting"
          title={t('details.reviewTitle')}
          text={t('details.reviewText')}
          onClose={() => setConfirming(false)}
          confirm={{ label: t('details.reviewConfirm'), onPress: confirm }}
        />
      )}
      <LeaveGuard unsaved={isDirty && !saved} />
    </Screen>
  );
}
