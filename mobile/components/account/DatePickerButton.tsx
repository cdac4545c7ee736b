import { parseDate } from '@partner/domain/rules/registration';
import type { Day } from '@partner/domain/rules/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/theme';

export interface DatePickerButtonProps {
  /** What is typed so far. The picker opens on it if it is a date. */
  text: string;
  onPick: (day: Day) => void;
}

const OPENS_ON = '2000-01-01';

export function DatePickerButton({ text, onPick }: DatePickerButtonProps) {
  const { t } = useTranslation(['account', 'common']);
  const [sheetOpen, setSheetOpen] = useState(false);
  const typed = parseDate(text);
  const day = typed.ok ? typed.value : OPENS_ON;
  // The picker works in the phone's zone, so the day goes in and comes out in that zone too.
  const picker = {
    value: parseISO(day),
    display: 'spinner' as const,
    onValueChange: (_: unknown, date: Date) => onPick(formatISO(date, { representation: 'date' })),
  };
  const done = () => {
    onPick(day);
    setSheetOpen(false);
  };

  return (
    <>
      <IconButton
        icon="calendar-outline"
        color={colors.action}
        label={t('details.pickDate')}
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setSheetOpen(true))}
      />
      {sheetOpen && (
        <Sheet
          title={t('details.dob')}
          onClose={() => setSheetOpen(false)}
          action={<Button label={t('common:done')} onPress={done} />}
        >
          <DateTimePicker {...picker} themeVariant="light" />
        </Sheet>
      )}
    </>
  );
}
