import type { Slip } from '@partner/domain/contract/tracking';
import { useState } from 'react';
import { http, newKey } from '@/lib/http';
import { Notice } from '@/ui/Notice';
import { useWords } from './language';
import { PublicButton } from './PublicButton';
import { SLIP_WORDS } from './slip-words';
import type { LinkState } from './use-link';
import { SHARED_WORDS } from './words';

/** Two taps, and the second is not where the first was, because a return cannot be taken back. */
export function ConfirmReturn({ slip, link }: { slip: Slip; link: LinkState<Slip> }) {
  const words = useWords(SLIP_WORDS);
  const { items } = useWords(SHARED_WORDS);
  const [step, setStep] = useState<'waiting' | 'asking' | 'sending' | 'failed'>('waiting');
  const [key] = useState(newKey);

  function send() {
    setStep('sending');
    http<Slip>(`${link.path}/return`, { method: 'POST', headers: { 'Idempotency-Key': key } }).then(
      link.replace,
      () => setStep('failed'),
    );
  }

  return (
    <div className="sticky bottom-0 mt-auto space-y-3 border-t bg-white p-5">
      {step === 'failed' && <Notice tone="bad">{words.returnFailed}</Notice>}
      {step !== 'waiting' && (
        <>
          <p role="status" className="text-center font-semibold">
            {words.returnCheck(items(slip.itemsCount))}
          </p>
          <PublicButton busy={step === 'sending'} onClick={send}>
            {words.confirm}
          </PublicButton>
        </>
      )}
      <PublicButton
        soft={step !== 'waiting'}
        disabled={step === 'sending'}
        onClick={() => setStep(step === 'waiting' ? 'asking' : 'waiting')}
      >
        {step === 'waiting' ? words.gotThemBack : words.notYet}
      </PublicButton>
    </div>
  );
}
