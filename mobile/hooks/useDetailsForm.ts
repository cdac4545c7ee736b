import type { Partner } from '@partner/domain/contract/partner';
import type { VehicleType } from '@partner/domain/rules/partners';
import { formatBirthDate, formatVehicleNumber } from '@partner/domain/rules/registration';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFormError } from '@/components/ui/form-errors';
import { hideToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { DOCUMENTS_KEY } from './useDocuments';
import { useSayFirstError } from './useSayFirstError';

/** As typed. The server cleans each with the same rule that the form checks it by. */
export interface DetailsValues {
  name: string;
  dob: string;
  vehicleType: VehicleType | null;
  vehicleNumber: string;
  pincode: string;
}

const FIELDS = ['name', 'dob', 'vehicleType', 'vehicleNumber', 'pincode'] as const;

/** The query cache is stored on the phone for its partner alone, and erased with the account. */
const DRAFT_KEY = ['registration-draft'];

const valuesOf = (partner: Partner): DetailsValues => ({
  name: partner.name ?? '',
  dob: partner.dob ? formatBirthDate(partner.dob) : '',
  vehicleType: partner.vehicleType,
  vehicleNumber: formatVehicleNumber(partner.vehicleNumber ?? ''),
  pincode: partner.pincode ?? '',
});

export function useDetailsForm(partner: Partner, onSaved?: () => void) {
  const { t } = useTranslation('account');
  const sayFirstError = useSayFirstError(
    Object.fromEntries(FIELDS.map((name) => [name, t(`details.${name}`)])),
  );
  const { api, session } = useServices();
  const queryClient = useQueryClient();
  const firstTime = partner.name === null;
  const draft = firstTime ? queryClient.getQueryData<DetailsValues>(DRAFT_KEY) : undefined;
  const form = useForm<DetailsValues>({ defaultValues: draft ?? valuesOf(partner) });

  useEffect(() => {
    if (!firstTime) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => void queryClient.setQueryData(DRAFT_KEY, { ...values }),
    });
  }, [firstTime, form, queryClient]);

  const whenValid = (work: (values: DetailsValues) => unknown) => form.handleSubmit(work, sayFirstError);

  const save: () => Promise<unknown> = whenValid(async (values) => {
    hideToast();
    try {
      const saved = await api.put<Partner>('/partner', values);
      form.reset(valuesOf(saved));
      queryClient.removeQueries({ queryKey: DRAFT_KEY });
      // The vehicle decides whether a licence is needed.
      void queryClient.invalidateQueries({ queryKey: DOCUMENTS_KEY });
      session.setPartner(saved);
      onSaved?.();
    } catch (error) {
      showFormError(form, error, save);
    }
  });

  return { form, save, whenValid };
}
