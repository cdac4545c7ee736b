import { OVERRIDE_REASONS, type OverrideReason } from '@partner/domain/rules/stages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import type { Stop } from './progress';

interface TooFarSheetProps {
  stop: Stop;
  distanceM: number | null;
  onOverride: (reason: OverrideReason) => void;
  onClose: () => void;
}

export function TooFarSheet({ stop, distanceM, onOverride, onClose }: TooFarSheetProps) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const [reason, setReason] = useState<OverrideReason | null>(null);
  return (
    <Sheet
      title={
        distanceM === null
          ? t('tooFar.noFix')
          : t(`tooFar.${stop.kind}`, { distance: format.distance(distanceM) })
      }
      text={t('tooFar.text')}
      badge={<IconBadge icon="warning" tone="waiting" />}
      onClose={onClose}
      action={
        <>
          <Button kind={reason ? 'quiet' : 'main'} label={t('tooFar.keepRiding')} onPress={onClose} />
          <Button
            kind={reason ? 'main' : 'quiet'}
            label={t('tooFar.override')}
            disabled={!reason}
            onPress={() => reason && onOverride(reason)}
          />
        </>
      }
    >
      {OVERRIDE_REASONS.map((option) => (
        <ChoiceRow
          key={option}
          label={t(`override.${option}`)}
          chosen={option === reason}
          onPress={() => setReason(option)}
        />
      ))}
    </Sheet>
  );
}
