import { SECOND } from '@partner/domain/rules/time';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CodeBoxes } from '@/components/ui/CodeBoxes';
import { Header } from '@/components/ui/Header';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { hideToast, showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/hooks/useAppState';
import { useCall } from '@/hooks/useCall';
import type { SentCode } from '@/hooks/useCodeRequest';
import { useServerNow } from '@/hooks/useServerNow';
import { useWording } from '@/hooks/useWording';
import { isRefusal, type ApiError } from '@/services/api/api-error';
import { colors } from '@/theme';
import { PhoneCard } from './PhoneCard';

const CODE_LENGTH = 6;

interface CodeStepProps {
  sent: SentCode;
  resending: boolean;
  onResend: () => void;
  onBack: () => void;
}

export function CodeStep({ sent, resending, onResend, onBack }: CodeStepProps) {
  const { t } = useTranslation('account');
  const wording = useWording();
  const call = useCall();
  const { session } = useServices();
  const helpline = useAppState((state) => state.config?.helpline);
  const waitS = Math.ceil((sent.resendAt - useServerNow(250)) / SECOND);
  const [code, setCode] = useState('');
  const verify = useMutation({
    mutationFn: (typed: string) => session.verifyCode(sent.phone, typed),
    onMutate: hideToast,
    onError: (error, typed): void =>
      isRefusal(error) ? setCode('') : showError(error, () => verify.mutate(typed)),
  });
  const submit = () => code.length === CODE_LENGTH && verify.mutate(code);
  const refusal = isRefusal(verify.error) && code === '' ? verify.error : null;

  const explain = (error: ApiError) => {
    if (error.attemptsLeft === undefined) return wording.error(error);
    return error.attemptsLeft > 0
      ? t('signIn.triesLeft', { count: error.attemptsLeft })
      : t('signIn.noTriesLeft');
  };

  return (
    <Screen
      header={<Header title={t('signIn.codeTitle')} onBack={onBack} />}
      action={
        <Button
          label={t('signIn.verify')}
          onPress={submit}
          busy={verify.isPending}
          disabled={code.length < CODE_LENGTH}
        />
      }
    >
      <Logo size={64} />
      <Text muted centered>
        {t(`signIn.via.${sent.via}`)}
      </Text>
      <PhoneCard phone={sent.phone} />
      <CodeBoxes
        autoFocus
        fromSms
        length={CODE_LENGTH}
        label={t('signIn.code')}
        value={code}
        onChange={setCode}
        onSubmitEditing={submit}
        invalid={refusal !== null}
      />
      {refusal && (
        <Text role="alert" variant="small" color={colors.danger} centered>
          {explain(refusal)}
        </Text>
      )}
      {sent.via === 'sms' &&
        (waitS > 0 ? (
          <Text variant="small" muted centered>
            {t('signIn.resendIn', { seconds: waitS })}
          </Text>
        ) : (
          <SoftButton kind="link" label={t('signIn.resend')} onPress={onResend} busy={resending} />
        ))}
      {helpline && sent.via !== 'demo' ? (
        <SoftButton icon="call-outline" label={t('signIn.callOffice')} onPress={() => call(helpline)} />
      ) : null}
    </Screen>
  );
}
