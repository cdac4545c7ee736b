import type { Seller } from '@partner/domain/contract/desk';
import type { Page } from '@partner/domain/contract/fields';
import { storefrontOutline } from 'ionicons/icons';
import { useLive } from '@/lib/live';
import { Icon } from '@/ui/Icon';

const SHOWN = 4;

/** The latest sellers whose name holds what has been typed. */
export function EarlierSellers({ typed, onChoose }: { typed: string; onChoose: (seller: Seller) => void }) {
  const search = typed.trim().slice(0, 100);
  const sellers = useLive<Page<Seller>>([], '/ops/sellers', { query: { search }, keepPrevious: true }).data
    ?.items;
  if (!sellers?.length) return null;
  return (
    <div role="group" aria-label="Earlier sellers" className="flex flex-wrap items-center gap-2 text-sm">
      <span className="text-muted">Earlier sellers</span>
      {sellers.slice(0, SHOWN).map((seller) => (
        <button
          key={seller.sellerName + seller.sellerPhone}
          type="button"
          onClick={() => onChoose(seller)}
          className="flex min-h-9 items-center gap-1.5 rounded-2xl bg-tint px-3 text-left wrap-anywhere text-brand hover:brightness-95 active:brightness-90 pointer-coarse:min-h-11"
        >
          <Icon icon={storefrontOutline} className="size-4" />
          <span>
            <b className="font-medium">{seller.sellerName}</b>, {seller.pickupArea}
          </span>
        </button>
      ))}
    </div>
  );
}
