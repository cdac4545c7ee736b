import type { Slip, Tracking } from '@partner/domain/contract/tracking';
import { areaName } from '@partner/domain/rules/malda/places';
import { formatVehicleNumber } from '@partner/domain/rules/registration';
import { ORDER_STATUSES, type OrderStatus } from '@partner/domain/rules/stages';
import { bicycle, call, cloudOffline, unlink } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { TONES, type Tone } from '@/ui/Chip';
import { Facts } from '@/ui/Facts';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Spinner } from '@/ui/Spinner';
import { useLanguage, useWords } from './language';
import type { LinkState } from './use-link';
import { usePublicConfig } from './use-public-config';
import { SHARED_WORDS } from './words';

type PublicOrder = Tracking | Slip;

export function Outcome({
  icon,
  tone,
  title,
  children,
}: {
  icon: string;
  tone: Tone;
  title: string;
  children?: ReactNode;
}) {
  return (
    <div role="status" className="flex flex-col items-center gap-2 px-5 pt-8 pb-3 text-center">
      <Icon icon={icon} className={`mb-2 size-24 rounded-full p-6 ${TONES[tone]}`} />
      <h1 className="text-2xl font-bold">{title}</h1>
      <p className="text-muted">{children}</p>
    </div>
  );
}

/** The states before an order can be shown, and the warning once it has stopped updating. */
export function LinkedOrder<T extends PublicOrder>({
  link,
  children,
}: {
  link: LinkState<T>;
  children: (order: T) => ReactNode;
}) {
  const words = useWords(SHARED_WORDS);
  const { data, failure } = link;
  const problem =
    failure === 'unknown_link'
      ? { icon: unlink, title: words.unknownLink, children: words.unknownLinkHelp }
      : failure && { icon: cloudOffline, title: words.unreachable, children: words.unreachableHelp };
  return (
    <>
      <title>{data ? words.order(data.code) : (problem?.title ?? words.loading)}</title>
      {data && link.stale && (
        <div className="sticky top-0 z-10 bg-white px-5 py-2">
          <Notice tone="waiting">{words.stale(words.ago(link.ageMs))}</Notice>
        </div>
      )}
      {data && children(data)}
      {!data && problem && <Outcome tone="neutral" {...problem} />}
      {!data && !problem && (
        <p role="status" className="m-auto flex items-center gap-2 text-muted">
          <Spinner /> {words.loading}
        </p>
      )}
    </>
  );
}

export function Headline({ code, children }: { code: string; children: string }) {
  return (
    <div>
      <p className="text-sm text-muted">{useWords(SHARED_WORDS).order(code)}</p>
      <h1 aria-live="polite" className="text-xl font-bold">
        {children}
      </h1>
    </div>
  );
}

export interface Step {
  status: OrderStatus;
  icon: string;
}

export function Steps({
  steps,
  labels,
  now,
}: {
  steps: readonly Step[];
  labels: Record<string, string>;
  now: OrderStatus;
}) {
  const words = useWords(SHARED_WORDS);
  return (
    <ol aria-label={words.progress} className="flex">
      {steps.map(({ status, icon }, index) => {
        const done = ORDER_STATUSES.indexOf(status) <= ORDER_STATUSES.indexOf(now);
        return (
          <li key={status} className="relative flex flex-1 flex-col items-center gap-1 text-center text-xs">
            {index > 0 && (
              <span className={`absolute top-4 right-1/2 h-0.5 w-full ${done ? 'bg-brand' : 'bg-line'}`} />
            )}
            <Icon
              icon={icon}
              className={`z-1 size-9 rounded-full p-2 ${done ? 'bg-brand text-white' : 'border bg-fill text-muted'}`}
            />
            <span className={done ? 'font-semibold text-brand' : 'text-muted'}>{labels[status]}</span>
            {done && <span className="sr-only">{words.stepDone}</span>}
          </li>
        );
      })}
    </ol>
  );
}

export function CodeCard({ label, code, children }: { label: string; code: string; children: string }) {
  return (
    <section aria-label={label} className="rounded-xl bg-tint p-4">
      <div className="flex flex-wrap items-center justify-between gap-x-3">
        <h2 className="font-semibold text-brand-deep">{label}</h2>
        <p
          translate="no"
          aria-live="polite"
          className="-mr-2 text-4xl font-bold tracking-[0.2em] text-brand-deep tabular-nums"
        >
          {code}
        </p>
      </div>
      <p className="mt-1 text-sm">{children}</p>
    </section>
  );
}

export function PartnerRow({
  partner,
  children,
}: {
  partner: NonNullable<PublicOrder['partner']>;
  children?: ReactNode;
}) {
  const words = useWords(SHARED_WORDS);
  const vehicle = [
    partner.vehicleType && words.vehicles[partner.vehicleType],
    formatVehicleNumber(partner.vehicleNumber ?? ''),
  ];
  return (
    <section aria-label={words.partner} className="flex items-center gap-3">
      <Icon icon={bicycle} className="size-12 rounded-full bg-partner p-3 text-white" />
      <div className="min-w-0 wrap-anywhere">
        <p className="font-semibold">{partner.name ?? words.partner}</p>
        <p className="text-sm">{vehicle.filter(Boolean).join(' · ')}</p>
        {children}
      </div>
    </section>
  );
}

export function OrderFooter({ order }: { order: PublicOrder }) {
  const words = useWords(SHARED_WORDS);
  const language = useLanguage();
  const helpline = usePublicConfig()?.helpline;
  return (
    <div className="space-y-4 border-t pt-4">
      <Facts
        facts={{
          [words.goods]: `${words.categories[order.category]} · ${words.items(order.itemsCount)}`,
          [words.from]: order.sellerName,
          [words.to]: areaName(order.dropArea, language),
        }}
      />
      {helpline && (
        <a
          href={`tel:${helpline}`}
          className="flex min-h-12 items-center justify-center gap-2 rounded-xl bg-tint font-semibold text-brand active:brightness-90"
        >
          <Icon icon={call} /> {words.helpline}
        </a>
      )}
    </div>
  );
}
