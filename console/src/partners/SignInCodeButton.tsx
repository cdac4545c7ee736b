import type { IssuedCode } from '@partner/domain/contract/auth';
import { formatPhone, parseMobilePhone } from '@partner/domain/rules/phone';
import { keypadOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '@/lib/api';
import { formatTime } from '@/lib/format';
import { useMay } from '@/lib/session';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { TextField } from '@/ui/Fields';
import { FormDialog } from '@/ui/FormDialog';

/** For when there is no SMS gateway, or its text does not arrive. */
export function SignInCodeButton({ phone = '' }: { phone?: string }) {
  const [asking, setAsking] = useState(false);
  const [issued, setIssued] = useState<IssuedCode | null>(null);
  if (!useMay()) return null;
  return (
    <>
      <Button icon={keypadOutline} onClick={() => setAsking(true)}>
        Issue a sign-in code
      </Button>
      {asking && (
        <FormDialog
          title="Issue a sign-in code"
          description="The code opens this number's account and its money. Give it only on a call that you made to that number, or in person."
          submitLabel="Issue code"
          defaults={{ phone }}
          onSubmit={async (values) => setIssued(await api.post<IssuedCode>('/ops/sign-in-codes', values))}
          onClose={() => setAsking(false)}
        >
          <TextField name="phone" label="Mobile number" type="tel" rule={parseMobilePhone} />
        </FormDialog>
      )}
      {issued && (
        <Dialog
          title={`Code for ${formatPhone(issued.phone)}`}
          description={`It works once, until ${formatTime(issued.expiresAt)}, and cannot be shown again.`}
          onClose={() => setIssued(null)}
        >
          <output
            aria-label="Sign-in code"
            className="block rounded-xl bg-tint py-6 text-center text-4xl font-semibold tracking-widest text-brand-deep"
          >
            {issued.code}
          </output>
        </Dialog>
      )}
    </>
  );
}
