import { needsCode } from '@partner/domain/rules/stages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SoftButton } from '@/components/ui/SoftButton';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/hooks/useAppState';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/hooks/useWording';
import type { Delivery, RefusedStep } from '@/services/state';
import { legOf, stopOn } from './progress';

/** Why the order is not simply moving on: a lock, a refusal, or a code that waits for signal. */
export function StepNotice() {
  const { t } = useTranslation('delivery');
  const call = useCall();
  const helpline = useAppState((state) => state.config?.helpline);
  const delivery = useAppState((state) => state.delivery);
  if (!delivery) return null;
  const { order, refused, saved, sending } = delivery;

  if (order.locked) {
    return (
      <Notice
        tone="bad"
        icon="lock-closed"
        title={t('locked.title')}
        text={t('locked.text')}
        action={helpline ? { label: t('helpline'), onPress: () => call(helpline) } : undefined}
      />
    );
  }
  if (refused?.late) return <RefusedNotice delivery={delivery} refused={refused} />;
  if (sending || !saved.some(needsCode)) return null;
  return (
    <Notice
      icon="time"
      title={t('saved.title')}
      text={t(saved.includes('delivered') ? 'saved.payLater' : 'saved.carryOn')}
    />
  );
}

function RefusedNotice({ delivery, refused }: { delivery: Delivery; refused: RefusedStep }) {
  const { t } = useTranslation('delivery');
  const services = useServices();
  const wording = useWording();
  const call = useCall();
  const { phone, kind } = stopOn(delivery.order, legOf(delivery));
  const why =
    refused.code === 'wrong_code' && refused.attemptsLeft !== null
      ? t('code.wrong', { count: refused.attemptsLeft })
      : wording.error(refused);
  const sendToOffice = () =>
    services.delivery.reportIssue({ reason: 'step_refused' }).catch(() => showToast(t('notSaved')));

  return (
    <Notice
      tone="bad"
      title={t('refused.title', { step: t(`step.${refused.stage}`) })}
      text={`${why} ${t(refused.sentToOffice ? 'refused.withOffice' : 'refused.help')}`}
    >
      <Row wrap>
        {phone && (
          <SoftButton
            kind="white"
            label={t(`details.call.${kind}`)}
            onPress={() => call(phone)}
            style={styles.grow}
          />
        )}
        {!refused.sentToOffice && (
          <SoftButton kind="white" label={t('sendToOffice')} onPress={sendToOffice} style={styles.grow} />
        )}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
