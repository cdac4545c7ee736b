import { needsCode, type CodeStage, type OverrideReason, type Stage } from '@partner/domain/rules/stages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useHaptics } from '@/hooks/useHaptics';

type Question =
  | { kind: 'code'; stage: CodeStage }
  | { kind: 'too_far'; stage: Stage; distanceM: number | null }
  | { kind: 'issue' }
  | { kind: 'hand_back' };

/** The main button's work, and the one sheet that is open over the order. */
export function useOrderSteps() {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const haptics = useHaptics();
  const [question, ask] = useState<Question | null>(null);

  const arrive = async (stage: Stage, reason?: OverrideReason) => {
    const result = await delivery.arrive(reason);
    haptics(result.status === 'saved' ? 'success' : 'refusal');
    ask(result.status === 'too_far' ? { kind: 'too_far', stage, distanceM: result.distanceM } : null);
  };

  const take = (stage: Stage, reason?: OverrideReason) => {
    if (needsCode(stage)) ask({ kind: 'code', stage });
    else arrive(stage, reason).catch(() => showToast(t('notSaved')));
  };

  return { question, ask, take, close: () => ask(null) };
}
