import type { OrderEvent } from '@partner/domain/contract/desk';
import { indiaDay } from '@partner/domain/rules/time';
import { formatDate, formatSeconds } from '@/lib/format';
import { Card } from '@/ui/Card';
import { TONES } from '@/ui/Chip';
import { describeEvent } from './events';

function Entry({ event, withDate }: { event: OrderEvent; withDate: boolean }) {
  const { title, tone, facts, warnings } = describeEvent(event);
  return (
    <li className="group flex gap-3 text-sm">
      <div className="flex flex-col items-center">
        <span className={`rounded-full p-1.5 ${TONES[tone]}`}>
          <span className="block size-2 rounded-full bg-current" />
        </span>
        <span className="w-px grow bg-line group-last:hidden" />
      </div>
      <div className="min-w-0 grow space-y-1 pb-4 wrap-anywhere group-last:pb-0">
        <p className="flex flex-wrap justify-between gap-x-3">
          <span>
            <b className="font-semibold">{title}</b>
            {event.by && <span className="text-muted"> by {event.by}</span>}
          </span>
          <time dateTime={event.occurredAt} className="text-muted tabular-nums">
            {withDate && `${formatDate(event.occurredAt)}, `}
            {formatSeconds(event.occurredAt)}
          </time>
        </p>
        {facts.length > 0 && <p className="text-muted">{facts.join(' · ')}</p>}
        {warnings.map((warning) => (
          <p key={warning} className={`w-fit rounded-lg px-2.5 py-1 font-medium ${TONES.waiting}`}>
            {warning}
          </p>
        ))}
        {event.reason && <p className="whitespace-pre-line">“{event.reason}”</p>}
      </div>
    </li>
  );
}

export function Timeline({ events }: { events: OrderEvent[] }) {
  const days = events.map(({ occurredAt }) => indiaDay(occurredAt));
  return (
    <Card title="Timeline" description="In India time">
      <ol>
        {events.map((event, index) => (
          <Entry key={event.id} event={event} withDate={days[index] !== days[index - 1]} />
        ))}
      </ol>
    </Card>
  );
}
