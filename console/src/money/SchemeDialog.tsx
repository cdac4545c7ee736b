import type { IncentiveBody } from '@partner/domain/contract/incentives';
import { parseDecimal } from '@partner/domain/rules/digits';
import { MAX_TARGET, parseWindows, type IncentiveRule } from '@partner/domain/rules/incentives';
import { formatRupees, parseRupees } from '@partner/domain/rules/money';
import { MAX_ADJUSTMENT } from '@partner/domain/rules/payouts';
import { clean, refused } from '@partner/domain/rules/parsed';
import { indiaDay, shiftDay, startOfIndiaDay } from '@partner/domain/rules/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '@/lib/api';
import { valueOf } from '@/lib/rules';
import { SelectField, TextField } from '@/ui/Fields';
import { FormDialog } from '@/ui/FormDialog';

const RULES = [
  { value: 'deliveries_count', label: 'Every delivery' },
  { value: 'peak_hours', label: 'Deliveries in peak hours' },
] as const;

const parseCount = (text: string) => parseDecimal(text, 0);
/** A date field lets a year of six digits through. */
const parseDay = (text: string) => (/^2\d{3}-/.test(text) ? clean(text) : refused('invalid'));

const blankScheme = (today: string) => ({
  title: '',
  rule: 'deliveries_count' as IncentiveRule,
  target: '',
  bonus: '',
  windows: '',
  startsAt: today,
  endsAt: today,
});
type Values = ReturnType<typeof blankScheme>;

const bodyOf = ({ title, rule, target, bonus, windows, startsAt, endsAt }: Values): IncentiveBody => ({
  title,
  rule,
  target: valueOf(parseCount(target)),
  bonus: valueOf(parseRupees(bonus)),
  windows: rule === 'peak_hours' ? valueOf(parseWindows(windows)) : [],
  startsAt: startOfIndiaDay(startsAt).toISOString(),
  endsAt: startOfIndiaDay(shiftDay(endsAt, 1)).toISOString(),
});

function PeakHoursField() {
  if (useWatch<Values>({ name: 'rule' }) !== 'peak_hours') return null;
  return (
    <TextField
      name="windows"
      label="Peak hours"
      rule={parseWindows}
      hint="India time, such as 12:00-14:00, 7pm-10pm"
    />
  );
}

export function SchemeDialog({ onClose }: { onClose: () => void }) {
  const [defaults] = useState(() => blankScheme(indiaDay(Date.now())));
  return (
    <FormDialog
      title="New incentive"
      description="Each partner can earn it once. Its terms cannot be edited, and deliveries made before you publish it do not count."
      defaults={defaults}
      submitLabel="Publish"
      done="Incentive published"
      onSubmit={(values) => api.post('/ops/incentives', bodyOf(values))}
      onClose={onClose}
    >
      <TextField
        name="title"
        label="Title"
        limit={80}
        hint="Partners see it as you type it, so write in Bengali if you can."
      />
      <SelectField name="rule" label="What counts" options={RULES} />
      <PeakHoursField />
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField
          name="target"
          label="Deliveries needed"
          rule={parseCount}
          inputMode="numeric"
          hint={`1 to ${MAX_TARGET}`}
        />
        <TextField
          name="bonus"
          label="Bonus (₹)"
          rule={parseRupees}
          inputMode="decimal"
          hint={`Up to ${formatRupees(MAX_ADJUSTMENT)}`}
        />
        <TextField name="startsAt" label="First day" type="date" rule={parseDay} />
        <TextField name="endsAt" label="Last day" type="date" rule={parseDay} />
      </div>
    </FormDialog>
  );
}
