import type { Slip } from '@partner/domain/contract/tracking';
import { arrowUndo, bagCheck, checkmark, checkmarkDone, close, person, storefront } from 'ionicons/icons';
import { useWords } from './language';
import { CodeCard, Headline, OrderFooter, Outcome, PartnerRow, Steps, type Step } from './OrderParts';
import { SLIP_WORDS } from './slip-words';
import { SHARED_WORDS } from './words';

const STEPS: Step[] = [
  { status: 'accepted', icon: person },
  { status: 'at_pickup', icon: storefront },
  { status: 'picked_up', icon: bagCheck },
  { status: 'delivered', icon: checkmarkDone },
];

const wentWrong = ({ status }: Slip) => status === 'cancelled' || status === 'failed';

function outcomeOf(slip: Slip, words: typeof SLIP_WORDS.en) {
  const { status, returnState, timestamps } = slip;
  const title = words.status[status];
  if (returnState === 'due')
    return { icon: arrowUndo, tone: 'waiting', title: words.returnDue, help: words.returnHelp } as const;
  if (returnState === 'done')
    return { icon: checkmark, tone: 'good', title: words.returnDone, at: timestamps.returned } as const;
  if (wentWrong(slip))
    return { icon: close, tone: 'bad', title, help: words.keepGoods, at: timestamps[status] } as const;
  return { icon: checkmark, tone: 'good', title, at: timestamps.delivered ?? timestamps.picked_up } as const;
}

export function SlipView({ slip }: { slip: Slip }) {
  const words = useWords(SLIP_WORDS);
  const shared = useWords(SHARED_WORDS);
  const { help, at, ...outcome } = outcomeOf(slip, words);
  return (
    <>
      {!slip.pickupCode && (
        <Outcome {...outcome}>
          {shared.order(slip.code)}
          <span className="block">{at && shared.when(at)}</span>
        </Outcome>
      )}
      <div className="space-y-5 p-5">
        {slip.pickupCode ? (
          <Headline code={slip.code}>{words.status[slip.status]}</Headline>
        ) : (
          help && <p className="text-center">{help}</p>
        )}
        {!wentWrong(slip) && <Steps steps={STEPS} labels={words.steps} now={slip.status} />}
        {slip.pickupCode && (
          <CodeCard label={words.code} code={slip.pickupCode}>
            {words.codeHelp}
          </CodeCard>
        )}
        {slip.partner && <PartnerRow partner={slip.partner} />}
        <OrderFooter order={slip} />
      </div>
    </>
  );
}
