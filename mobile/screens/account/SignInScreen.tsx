import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { CodeStep } from '@/components/account/CodeStep';
import { PhoneStep } from '@/components/account/PhoneStep';
import { useAppState } from '@/hooks/useAppState';
import { useCodeRequest } from '@/hooks/useCodeRequest';

/** The approved partner among the demo's samples. */
const DEMO_PHONE = '98320 00001';

/** Two steps in one route, so that the number never goes into a web address. */
export function SignInScreen() {
  const form = useForm({ defaultValues: { phone: '' } });
  const demo = useAppState((state) => state.config?.demo);
  const { sent, request, busy, changeNumber } = useCodeRequest(form);

  useEffect(() => {
    if (demo && form.getValues('phone') === '') form.setValue('phone', DEMO_PHONE);
  }, [demo, form]);

  useEffect(() => {
    if (!sent || Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      changeNumber();
      return true;
    }).remove;
  });

  return sent ? (
    <CodeStep
      key={sent.resendAt}
      sent={sent}
      resending={busy}
      onResend={() => request(sent.phone)}
      onBack={changeNumber}
    />
  ) : (
    <PhoneStep form={form} busy={busy} onPhone={request} />
  );
}
