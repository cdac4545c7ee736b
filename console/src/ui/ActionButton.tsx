import { useState } from 'react';
import { toast } from 'sonner';
import { messageOf } from '@/lib/http';
import { Button, type ButtonProps } from './Button';

interface Props extends Omit<ButtonProps, 'onClick' | 'busy'> {
  action: () => Promise<unknown>;
  /** The toast after success. */
  done?: string;
}

/** One click, one call: busy while it runs, and a toast if it fails. */
export function ActionButton({ action, done, ...rest }: Props) {
  const [busy, setBusy] = useState(false);

  async function run() {
    setBusy(true);
    try {
      await action();
      if (done) toast.success(done);
    } catch (error) {
      toast.error(messageOf(error));
    } finally {
      setBusy(false);
    }
  }

  return <Button {...rest} busy={busy} onClick={run} />;
}
