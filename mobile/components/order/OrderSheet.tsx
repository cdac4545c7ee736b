import type { Order } from '@partner/domain/contract/orders';
import { needsCode } from '@partner/domain/rules/stages';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { showToast } from '@/components/ui/toast';
import { useAppState } from '@/hooks/useAppState';
import { CodeSheet } from './CodeSheet';
import { DemoRide } from './DemoRide';
import { DetailsToggle } from './DetailsToggle';
import { HandBackDialog } from './HandBackDialog';
import { IssueSheet } from './IssueSheet';
import { OrderDetails } from './OrderDetails';
import { stopOn, type Stop } from './progress';
import { StepNotice } from './StepNotice';
import { Stepper } from './Stepper';
import { StopActions } from './StopActions';
import { StopSummary } from './StopSummary';
import { TooFarSheet } from './TooFarSheet';
import { useOrderSteps } from './useOrderSteps';

/** `low` gives the room to the map, and `full` shows the whole order. */
type Height = 'low' | 'usual' | 'full';

const DRAGGED: Record<'up' | 'down', Record<Height, Height>> = {
  up: { low: 'usual', usual: 'full', full: 'full' },
  down: { low: 'low', usual: 'low', full: 'usual' },
};

export function OrderSheet({ order, leg }: { order: Order; leg: Stop['kind'] }) {
  const { t } = useTranslation(['delivery', 'common']);
  const navigation = useNavigation();
  const { question, ask, take, close } = useOrderSteps();
  const connected = useAppState((state) => state.connection === 'connected');
  const inDemo = useAppState((state) => state.demo !== null);
  const next = useAppState(({ delivery }) => delivery?.next);
  const refusedLate = useAppState(({ delivery }) => delivery?.refused?.late);
  const [height, setHeight] = useState<Height>('usual');
  const [note, setNote] = useState('');
  const stop = stopOn(order, leg);
  const [low, full] = [height === 'low', height === 'full'];
  const openSupport = () => navigation.navigate('SupportChat', { orderId: order.id });

  const reported = () => {
    close();
    setNote('');
    if (connected) openSupport();
    else showToast(t('issue.saved'));
  };

  const action = order.locked ? (
    <Button icon="chatbubbles" label={t('locked.support')} onPress={openSupport} />
  ) : (
    next && (
      <>
        {inDemo && !needsCode(next) && <DemoRide to={stop.point} />}
        <Button label={t(`action.${next}`)} onPress={() => take(next)} />
      </>
    )
  );

  return (
    <>
      <SheetPanel
        covered={question !== null}
        top={!low && <Stepper />}
        action={action}
        onDrag={(direction) => setHeight(DRAGGED[direction][height])}
        handle={{
          label: t(low ? 'map.smaller' : 'map.larger'),
          onPress: () => setHeight(low ? 'usual' : 'low'),
        }}
      >
        <StepNotice />
        <StopSummary
          stop={stop}
          task={t(`task.${stop.kind}`, {
            items: t('common:items', { count: order.itemsCount }),
            code: order.code,
          })}
        />
        <DetailsToggle
          phone={stop.phone}
          open={full}
          onPress={() => setHeight(height === 'usual' ? 'full' : 'usual')}
        />
        {!low && order.note && <Notice tone="neutral" icon="document-text-outline" text={order.note} />}
        {!low && <StopActions stop={stop} onIssue={() => ask({ kind: 'issue' })} />}
        {full && <OrderDetails order={order} />}
      </SheetPanel>

      {question?.kind === 'code' && <CodeSheet stage={question.stage} onClose={close} />}
      {question?.kind === 'too_far' && question.stage === next && (
        <TooFarSheet
          stop={stop}
          distanceM={question.distanceM}
          onOverride={(reason) => take(next, reason)}
          onClose={close}
        />
      )}
      {question?.kind === 'issue' && (
        <IssueSheet
          note={note}
          onNote={setNote}
          onReported={reported}
          onHandBack={leg === 'pickup' && !refusedLate ? () => ask({ kind: 'hand_back' }) : undefined}
          onClose={close}
        />
      )}
      {question?.kind === 'hand_back' && <HandBackDialog reason={note} onClose={close} />}
    </>
  );
}
