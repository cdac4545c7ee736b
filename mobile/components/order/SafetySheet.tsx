import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { Sheet } from '@/components/ui/Sheet';
import { ValueRow } from '@/components/ui/ValueRow';
import { useAppState } from '@/hooks/useAppState';
import { useCall } from '@/hooks/useCall';
import { useWhereabouts } from '@/hooks/useWhereabouts';

const EMERGENCY = '112';

export function SafetySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('delivery');
  const call = useCall();
  const helpline = useAppState((state) => state.config?.helpline);
  const position = useAppState((state) => state.position);
  const whereabouts = useWhereabouts();
  return (
    <Sheet
      title={t('safety.title')}
      text={t('safety.text')}
      badge={<IconBadge icon="shield" tone="bad" />}
      onClose={onClose}
      action={
        <>
          <Button
            kind="danger"
            icon="call"
            label={t('safety.emergency', { number: EMERGENCY })}
            onPress={() => call(EMERGENCY)}
          />
          {helpline && <Button kind="quiet" label={t('helpline')} onPress={() => call(helpline)} />}
        </>
      }
    >
      {position && whereabouts && (
        <ValueRow label={whereabouts} value={`${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`} />
      )}
    </Sheet>
  );
}
