import { parseMessage } from '@partner/domain/rules/support';
import { close, imageOutline, send } from 'ionicons/icons';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '@/lib/api';
import { newKey } from '@/lib/http';
import { valueOf } from '@/lib/rules';
import { useStaff } from '@/lib/session';
import { Button } from '@/ui/Button';
import { TextArea } from '@/ui/Fields';
import { Form, Submit } from '@/ui/Form';
import { shrinkPhoto } from './shrink-photo';

/** An agent moves between threads, and finds each unsent reply again while the tab is open. */
const drafts = new Map<string, string>();

export function ReplyForm({ path }: { path: string }) {
  const draft = `${useStaff()?.id} ${path}`;
  const form = useForm({ defaultValues: { body: drafts.get(draft) ?? '' } });
  const [photo, setPhoto] = useState<File | null>(null);
  const picker = useRef<HTMLInputElement>(null);
  // Sending again unchanged is a retry. After any edit it is a new message, even with the same words.
  const key = useRef<string | null>(null);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (values.body === drafts.get(draft)) return;
          drafts.set(draft, values.body);
          key.current = null;
        },
      }),
    [form, draft],
  );

  function choose(file: File | null) {
    setPhoto(file);
    key.current = null;
  }

  const rule = (text: string) => parseMessage(text, { hasPhoto: photo !== null });

  async function reply({ body }: { body: string }) {
    const parts = new FormData();
    parts.set('body', valueOf(rule(body)));
    if (photo) parts.set('image', await shrinkPhoto(photo));
    await api.post(path, parts, { key: (key.current ??= newKey()) });
    // What was typed while it travelled is the start of the next reply.
    const typed = form.getValues('body');
    const rest = typed.startsWith(body) ? typed.slice(body.length) : typed;
    form.reset({ body: rest });
    drafts.set(draft, rest);
    choose(null);
  }

  return (
    <Form form={form} onSubmit={reply} className="space-y-3">
      <TextArea name="body" label="Reply" optional={photo !== null} rule={rule} />
      <input
        ref={picker}
        hidden
        type="file"
        accept="image/jpeg,image/png,image/webp"
        onChange={({ target }) => {
          choose(target.files?.[0] ?? null);
          // So that choosing the same file again counts as a change.
          target.value = '';
        }}
      />
      {photo && <p className="text-sm text-muted wrap-anywhere">Photo: {photo.name}</p>}
      <Submit
        icon={send}
        beside={
          <Button
            icon={photo ? close : imageOutline}
            onClick={() => (photo ? choose(null) : picker.current?.click())}
          >
            {photo ? 'Remove the photo' : 'Add a photo'}
          </Button>
        }
      >
        Send
      </Submit>
    </Form>
  );
}
