'use client';

import type { Settings } from '@partner/domain/contract/settings';
import { formatRupees, parseRupees } from '@partner/domain/rules/money';
import { paidKm, payFor } from '@partner/domain/rules/pay';
import { useForm, useWatch } from 'react-hook-form';
import { toast } from 'sonner';
import { api } from '@/lib/api';
import { useLive } from '@/lib/live';
import { changesOf, SETTING_GROUPS, textsOf, type SettingTexts } from '@/settings/setting-fields';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/Fields';
import { Form, Submit } from '@/ui/Form';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { Loaded } from '@/ui/States';

const EXAMPLE_METRES = 4000;

function PayExample() {
  const [base, perKm] = useWatch<SettingTexts, ['basePay', 'perKm']>({ name: ['basePay', 'perKm'] }).map(
    parseRupees,
  );
  if (!base?.ok || !perKm?.ok || perKm.value % 10 !== 0) return null;
  const pay = payFor(EXAMPLE_METRES, { basePay: base.value, perKm: perKm.value });
  return (
    <Notice tone="neutral">
      A trip of {paidKm(EXAMPLE_METRES)} km pays {formatRupees(pay)}.
    </Notice>
  );
}

function SettingsForm({ settings }: { settings: Settings }) {
  const saved = textsOf(settings);
  const form = useForm({ values: saved, resetOptions: { keepDirtyValues: true } });
  // keepDirtyValues works only while this is read.
  const { dirtyFields } = form.formState;

  async function save(texts: SettingTexts) {
    const answer = await api.put<Settings>('/ops/settings', changesOf(saved, texts));
    form.reset(textsOf(answer), { keepDirtyValues: false });
    toast.success('Settings saved');
  }

  return (
    <Form form={form} onSubmit={save} className="space-y-5">
      {SETTING_GROUPS.map(({ fields, ...group }) => (
        <Card key={group.title} {...group}>
          <div className="grid gap-4 md:grid-cols-3">
            {fields.map((field) => (
              <TextField key={field.name} {...field} />
            ))}
          </div>
          {fields.some(({ name }) => name === 'basePay') && <PayExample />}
        </Card>
      ))}
      <Submit disabled={Object.keys(dirtyFields).length === 0}>Save settings</Submit>
    </Form>
  );
}

export default function SettingsPage() {
  const query = useLive<Settings>('settings', '/ops/settings');
  return (
    <Page title="Settings" description="Changes apply at once, and go into the audit log.">
      <Loaded query={query}>{(settings) => <SettingsForm settings={settings} />}</Loaded>
    </Page>
  );
}
