import type { CodeStage } from '@partner/domain/rules/stages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/hooks/useAppState';
import { useHaptics } from '@/hooks/useHaptics';
import { useWording } from '@/hooks/useWording';

export const CODE_LENGTH = 4;

/** Without signal nobody can say that a code is wrong, so it is typed twice to catch a slip of the thumb. */
export function useCodeEntry(stage: CodeStage, onDone: () => void) {
  const { t } = useTranslation('delivery');
  const { delivery, store } = useServices();
  const haptics = useHaptics();
  const wording = useWording();
  const noSignal = useAppState((state) => state.connection !== 'connected');
  const [code, setCode] = useState('');
  const [first, setFirst] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  const startOver = (why: string) => {
    haptics('refusal');
    setError(why);
    setCode('');
    setFirst(null);
  };

  const send = async () => {
    const result = await delivery.submitCode(code);
    if (result.status === 'refused' && result.refusal.code !== 'locked') {
      const { code: refusal, attemptsLeft } = result.refusal;
      const counted = refusal === 'wrong_code' && attemptsLeft !== null;
      return startOver(counted ? t('code.wrong', { count: attemptsLeft }) : wording.error(result.refusal));
    }
    haptics(result.status === 'refused' ? 'refusal' : 'success');
    onDone();
  };

  const submit = () => {
    // The office may have confirmed this step meanwhile, and the code must not be spent on the next.
    if (busy || code.length < CODE_LENGTH || store.getState().delivery?.next !== stage) return;
    if (first !== null && first !== code) return startOver(t('code.differ'));
    if (noSignal && first === null) {
      setFirst(code);
      return setCode('');
    }
    setBusy(true);
    send()
      .catch(() => setError(t('notSaved')))
      .finally(() => setBusy(false));
  };

  const type = (typed: string) => {
    if (busy) return;
    setCode(typed);
    setError(null);
  };

  return { code, type, submit, error, busy, noSignal, repeating: first !== null };
}
