import type { PayoutsOverview } from '@partner/domain/contract/payouts';
import { formatRupees } from '@partner/domain/rules/money';
import { MAX_BATCH_SIZE } from '@partner/domain/rules/payouts';
import { useState } from 'react';
import { api } from '@/lib/api';
import { useLive } from '@/lib/live';
import { ActionButton } from '@/ui/ActionButton';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CheckField } from '@/ui/Fields';
import { FormDialog } from '@/ui/FormDialog';
import { Notice } from '@/ui/Notice';
import { Loaded } from '@/ui/States';
import { describeTally, KIND_LABELS } from './labels';

function ReleaseRestored() {
  const [open, setOpen] = useState(false);
  return (
    <Notice tone="bad">
      <p>
        The database was restored from a backup, so the bank may have paid some held payouts already. Compare
        them with the bank statement and mark those paid.
      </p>
      <Button small className="mt-2" onClick={() => setOpen(true)}>
        Release all
      </Button>
      {open && (
        <FormDialog
          title="Release the restored payouts"
          description="They can then be sent, and new payouts are no longer held for the restore."
          defaults={{ checked: false }}
          submitLabel="Release"
          done="Payouts released"
          onSubmit={() => api.post('/ops/payouts/release-restored')}
          onClose={() => setOpen(false)}
        >
          <CheckField
            name="checked"
            label="The bank statement shows none of them as paid"
            required="Check the bank statement first."
          />
        </FormDialog>
      )}
    </Notice>
  );
}

export function ReadyToPay({ onShowHeld }: { onShowHeld: () => void }) {
  const overview = useLive<PayoutsOverview>('payouts', '/ops/payouts/overview');
  return (
    <Card
      title="Ready to pay"
      description={`A batch takes up to ${MAX_BATCH_SIZE.toLocaleString('en-IN')} payouts and moves them to processing, so none is sent twice.`}
    >
      <Loaded query={overview}>
        {({ ready, held, restored }) => (
          <>
            <div className="grid gap-4 sm:grid-cols-3">
              {ready.map(({ kind, count, total }) => (
                <div key={kind} className="rounded-xl bg-page p-4">
                  <p className="text-sm text-muted">
                    {KIND_LABELS[kind]} · {count} waiting
                  </p>
                  <p className="mb-3 text-2xl font-semibold">{formatRupees(total)}</p>
                  <ActionButton
                    small
                    variant="primary"
                    disabled={count === 0}
                    action={() => api.post('/ops/payout-batches', { kind })}
                    done="Batch made. Download its payment file."
                  >
                    Make {KIND_LABELS[kind]} batch
                  </ActionButton>
                </div>
              ))}
            </div>
            {held.count > 0 && (
              <Notice tone="waiting">
                Held until you check and release them: {describeTally(held)}.{' '}
                <button type="button" className="font-semibold underline" onClick={onShowHeld}>
                  Show held payouts
                </button>
              </Notice>
            )}
            {restored > 0 && <ReleaseRestored />}
          </>
        )}
      </Loaded>
    </Card>
  );
}
