import type { ReactNode } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { toast } from 'sonner';
import { Dialog } from './Dialog';
import { TextArea } from './Fields';
import { Form, Submit, type FormProps } from './Form';

interface Frame {
  title: string;
  description?: ReactNode;
  submitLabel: string;
  danger?: boolean;
  /** The toast after success. */
  done?: string;
  wide?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

type Props<T extends FieldValues> = Frame & Pick<FormProps<T>, 'onSubmit' | 'fieldOf'> & { defaults: T };

/** A form in a dialog, which closes once the server has agreed. */
export function FormDialog<T extends FieldValues>(props: Props<T>) {
  const { defaults, onSubmit, fieldOf, submitLabel, danger, done, children, ...dialog } = props;
  const form = useForm<T>({ defaultValues: defaults as DefaultValues<T> });

  async function submit(values: T) {
    await onSubmit(values);
    if (done) toast.success(done);
    dialog.onClose();
  }

  return (
    <Dialog {...dialog}>
      <Form form={form} onSubmit={submit} fieldOf={fieldOf}>
        {children}
        <Submit variant={danger ? 'danger' : 'primary'}>{submitLabel}</Submit>
      </Form>
    </Dialog>
  );
}

export function ReasonField({ hint = 'Kept in the audit log under your name.' }: { hint?: string }) {
  return <TextArea name="reason" label="Reason" limit={300} hint={hint} />;
}

interface ReasonProps extends Frame {
  /** Who will read the reason. */
  hint?: string;
  /** The request's name for the reason, if it has another. */
  field?: string;
  onSubmit: (reason: string) => Promise<unknown>;
}

export function ReasonDialog({ hint, field = 'reason', onSubmit, children, ...frame }: ReasonProps) {
  return (
    <FormDialog
      {...frame}
      defaults={{ reason: '' }}
      fieldOf={{ [field]: 'reason' }}
      onSubmit={({ reason }) => onSubmit(reason.trim())}
    >
      {children}
      <ReasonField hint={hint} />
    </FormDialog>
  );
}
