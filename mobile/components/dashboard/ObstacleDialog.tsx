import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import type { Obstacle } from './useDuty';

interface ObstacleDialogProps {
  obstacle: Obstacle;
  onContinue: () => void;
  onClose: () => void;
}

/** Before the phone's own prompt, what location is used for. After a refusal, why the toggle stayed off. */
export function ObstacleDialog({ obstacle, onContinue, onClose }: ObstacleDialogProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { readiness } = useServices();
  const notNow = <SoftButton kind="link" label={t('common:notNow')} onPress={onClose} />;

  if (obstacle === 'needs_disclosure') {
    return (
      <Dialog
        icon="location"
        title={t('disclosure.title')}
        text={t('disclosure.use')}
        onClose={onClose}
        action={
          <>
            <Button label={t('disclosure.agree')} onPress={onContinue} />
            {notNow}
          </>
        }
      >
        <Text variant="small" muted centered>
          {t('disclosure.who')}
        </Text>
      </Dialog>
    );
  }

  // Trying again shows the permission prompt by itself.
  const fixable = obstacle !== 'location_denied' && readiness.canFix(obstacle);
  return (
    <Dialog
      icon="location-outline"
      tone="waiting"
      title={t(`problem.${obstacle}.title`)}
      text={t(`problem.${obstacle}.text`)}
      onClose={onClose}
      action={
        <>
          {fixable && (
            <Button
              label={t(`problem.${obstacle}.fix`)}
              onPress={() => readiness.fix(obstacle).catch(showError)}
            />
          )}
          <Button kind={fixable ? 'quiet' : 'main'} label={t('common:retry')} onPress={onContinue} />
          {notNow}
        </>
      }
    />
  );
}
