import { close } from 'ionicons/icons';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { Button } from './Button';

interface Props {
  title: string;
  description?: ReactNode;
  /** Without it the dialog cannot be dismissed. */
  onClose?: () => void;
  wide?: boolean;
  children: ReactNode;
}

/** A modal dialog, open for as long as it is mounted. */
export function Dialog({ title, description, onClose, wide, children }: Props) {
  const dialog = useRef<HTMLDialogElement>(null);
  const typedIn = useRef(false);
  const titleId = useId();

  useEffect(() => {
    const opener = document.activeElement;
    dialog.current?.showModal();
    dialog.current?.querySelector<HTMLElement>('input:not([readonly]), textarea, select')?.focus();
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);

  function dismiss() {
    const unsaved = typedIn.current && dialog.current?.querySelector('form');
    if (onClose && (!unsaved || confirm('Discard what you typed?'))) onClose();
  }

  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onInput={() => (typedIn.current = true)}
      onCancel={(event) => {
        // A file input inside the dialog sends an event of the same name.
        if (event.target !== dialog.current) return;
        event.preventDefault();
        dismiss();
      }}
      // A second Escape closes a dialog whatever its page says.
      onClose={() => dialog.current?.isConnected && dialog.current.showModal()}
      className={`m-auto w-[calc(100%-2rem)] rounded-3xl bg-white p-6 text-left text-base font-normal whitespace-normal text-ink backdrop:bg-ink/50 ${wide ? 'max-w-3xl' : 'max-w-lg'}`}
    >
      <div className="mb-4 flex items-start justify-between gap-3">
        <div className="min-w-0">
          <h2 id={titleId} className="text-xl font-semibold wrap-anywhere">
            {title}
          </h2>
          {description && <div className="mt-1 text-sm text-muted">{description}</div>}
        </div>
        {onClose && <Button small variant="quiet" icon={close} aria-label="Close" onClick={dismiss} />}
      </div>
      {children}
    </dialog>
  );
}
