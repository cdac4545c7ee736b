import type { Settings } from '@partner/domain/contract/settings';
import { parseDecimal } from '@partner/domain/rules/digits';
import { parseRupees } from '@partner/domain/rules/money';
import { clean, type Parsed } from '@partner/domain/rules/parsed';
import { plainRupees } from '@partner/domain/rules/payouts';
import { parseContactPhone } from '@partner/domain/rules/phone';
import { valueOf } from '@/lib/rules';

interface SettingField {
  name: keyof Settings;
  label: string;
  hint: string;
  rule: (text: string) => Parsed<number | string>;
  /** An empty box then means "none". */
  optional?: boolean;
}

const whole = (text: string) => parseDecimal(text, 0);

function factor(text: string): Parsed<number> {
  const hundredths = parseDecimal(text, 2);
  return hundredths.ok ? clean(hundredths.value / 100) : hundredths;
}

export const SETTING_GROUPS: { title: string; description: string; fields: SettingField[] }[] = [
  {
    title: 'Pay',
    description: 'For new orders only. An order keeps the rates that it was created with.',
    fields: [
      { name: 'basePay', label: 'Base pay (₹)', hint: 'For each order, up to ₹1,000.', rule: parseRupees },
      {
        name: 'perKm',
        label: 'Pay per km (₹)',
        hint: 'In steps of 10 paise, up to ₹100.',
        rule: parseRupees,
      },
      {
        name: 'roadFactor',
        label: 'Road factor',
        hint: '1 to 3. Multiplies the straight line when no trip length is given.',
        rule: factor,
      },
    ],
  },
  {
    title: 'Offers',
    description: 'An order rings the nearest partner first, then others in rounds.',
    fields: [
      { name: 'secondOfferAfterS', label: 'Seconds until the second partner', hint: '0 to 30.', rule: whole },
      { name: 'roundEveryS', label: 'Seconds between later rounds', hint: '1 to 60.', rule: whole },
      { name: 'offersPerRound', label: 'Partners in a round', hint: '1 to 50.', rule: whole },
    ],
  },
  {
    title: 'Safety and privacy',
    description: 'Shortening a period deletes older data for good.',
    fields: [
      {
        name: 'helpline',
        label: 'Helpline',
        hint: "The app's safety button offers it beside 112.",
        rule: parseContactPhone,
        optional: true,
      },
      { name: 'trailDays', label: 'Days to keep location trails', hint: '1 to 365.', rule: whole },
      {
        name: 'erasureDays',
        label: 'Days until a closed account is erased',
        hint: '1 to 3,650.',
        rule: whole,
      },
    ],
  },
];

export type SettingTexts = Record<keyof Settings, string>;

const FIELDS = SETTING_GROUPS.flatMap(({ fields }) => fields);

export const textsOf = (settings: Settings) =>
  Object.fromEntries(
    FIELDS.map(({ name, rule }) => [
      name,
      rule === parseRupees ? plainRupees(Number(settings[name])) : String(settings[name] ?? ''),
    ]),
  ) as SettingTexts;

/** Only what was edited, so that a colleague's change to another setting stays. */
export function changesOf(before: SettingTexts, after: SettingTexts): Partial<Settings> {
  const edited = FIELDS.filter(({ name }) => after[name] !== before[name]);
  return Object.fromEntries(
    edited.map(({ name, rule }) => [name, after[name].trim() ? valueOf(rule(after[name])) : null]),
  );
}
