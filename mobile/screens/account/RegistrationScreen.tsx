import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailsFields } from '@/components/account/DetailsFields';
import { JoiningHeader } from '@/components/account/JoiningHeader';
import { PhoneCard } from '@/components/account/PhoneCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useDetailsForm } from '@/hooks/useDetailsForm';
import { usePartner } from '@/hooks/usePartner';

export function RegistrationScreen() {
  const { t } = useTranslation(['account', 'common']);
  const partner = usePartner();
  const { form, save } = useDetailsForm(partner);
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Screen
      header={<JoiningHeader title={t('details.registration')} />}
      action={<Button label={t('common:continue')} onPress={save} busy={isSubmitting} />}
    >
      <PhoneCard phone={partner.phone} />
      <DetailsFields form={form} />
    </Screen>
  );
}
