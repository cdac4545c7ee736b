import { checkmark, copyOutline } from 'ionicons/icons';
import { useState } from 'react';
import { Button } from './Button';

/** The Clipboard API is missing on plain HTTP, where the older command still works. */
async function copy(text: string): Promise<void> {
  if (navigator.clipboard) return navigator.clipboard.writeText(text);
  const fill = (event: ClipboardEvent) => {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  };
  document.addEventListener('copy', fill);
  const copied = document.execCommand('copy');
  document.removeEventListener('copy', fill);
  if (!copied) throw new Error('The browser refused to copy');
}

export function CopyButton({ text, label }: { text: string; label: string }) {
  const [outcome, setOutcome] = useState<'Copied' | 'Could not copy' | null>(null);
  return (
    <Button
      small
      aria-live="polite"
      icon={outcome === 'Copied' ? checkmark : copyOutline}
      onBlur={() => setOutcome(null)}
      onClick={() =>
        copy(text).then(
          () => setOutcome('Copied'),
          () => setOutcome('Could not copy'),
        )
      }
    >
      {outcome ?? label}
    </Button>
  );
}
