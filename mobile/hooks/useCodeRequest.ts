import type { OtpRequested } from '@partner/domain/contract/auth';
import { MINUTE } from '@partner/domain/rules/time';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFormError } from '@/components/ui/form-errors';
import { hideToast, showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { ApiError } from '@/services/api/api-error';

export interface SentCode {
  phone: string;
  via: OtpRequested['via'];
  /** On `clock.now()`. */
  resendAt: number;
}

export function useCodeRequest(form: UseFormReturn<{ phone: string }>) {
  const { t } = useTranslation('account');
  const { clock, session } = useServices();
  const [sent, setSent] = useState<SentCode | null>(null);
  const request = useMutation({
    mutationFn: (phone: string) => session.requestCode(phone),
    onMutate: hideToast,
    onSuccess: ({ via, resendInMs }, phone) => setSent({ phone, via, resendAt: clock.now() + resendInMs }),
    onError: (error, phone): void => {
      const waitMs = error instanceof ApiError ? error.retryAfterMs : undefined;
      if (!waitMs) return showFormError(form, error, () => request.mutate(phone));
      showToast(t('signIn.tooManyTexts', { count: Math.ceil(waitMs / MINUTE) }));
      // The office can still give a code, and the last text may yet arrive.
      setSent({ phone, via: 'office', resendAt: clock.now() + waitMs });
    },
  });
  return { sent, request: request.mutate, busy: request.isPending, changeNumber: () => setSent(null) };
}
