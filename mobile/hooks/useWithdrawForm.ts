import type { EarningsSummary } from '@partner/domain/contract/earnings';
import type { Payout } from '@partner/domain/contract/payouts';
import { parseWithdrawal, plainRupees } from '@partner/domain/rules/payouts';
import { indiaDay } from '@partner/domain/rules/time';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFormError } from '@/components/ui/form-errors';
import { hideToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { usePayoutMethods } from './usePayoutMethods';
import { usePayouts, useWithdrawal } from './usePayouts';
import { useSayFirstError } from './useSayFirstError';
import { useToday } from './useToday';

export function useWithdrawForm(onRequested: (payout: Payout) => void) {
  const { t } = useTranslation('money');
  const sayFirstError = useSayFirstError({ amount: t('withdraw.amount') });
  const { api } = useServices();
  const summary = useQuery({
    queryKey: ['earnings', 'summary'],
    queryFn: () => api.get<EarningsSummary>('/earnings/summary'),
  });
  const methods = usePayoutMethods();
  const payouts = usePayouts().data?.pages[0]?.items;
  const today = useToday();
  const withdrawal = useWithdrawal();
  const form = useForm({ defaultValues: { amount: '' } });
  const [pickedId, pickMethod] = useState<string>();

  const balance = summary.data?.balance ?? 0;
  const method = methods.data?.find(({ id }) => id === pickedId) ?? methods.data?.[0];
  const rule = (text: string) => parseWithdrawal(text, balance);
  const amount = rule(useWatch({ control: form.control, name: 'amount' }));

  // No retry on the toast: it could outlive this screen, and money moves only by the button that names it.
  const submit = form.handleSubmit(() => {
    if (!method || !amount.ok) return;
    hideToast();
    withdrawal.mutate(
      { methodId: method.id, amount: amount.value },
      { onSuccess: onRequested, onError: (error) => showFormError(form, error) },
    );
  }, sayFirstError);

  return {
    summary,
    methods,
    method,
    pickMethod,
    balance,
    control: form.control,
    rule,
    amount: amount.ok ? amount.value : null,
    takeAll: () => form.setValue('amount', plainRupees(balance), { shouldValidate: true }),
    todays: payouts?.find(
      ({ automatic, status, createdAt }) =>
        !automatic && status !== 'failed' && indiaDay(createdAt) === today,
    ),
    sending: withdrawal.isPending,
    submit,
  };
}
