import { parseDate } from '@partner/domain/rules/registration';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/theme';
import type { DatePickerButtonProps } from './DatePickerButton';

/** Opens the browser's own calendar, from an input that is never seen. */
export function DatePickerButton({ text, onPick }: DatePickerButtonProps) {
  const { t } = useTranslation('account');
  const input = useRef<HTMLInputElement>(null);
  const typed = parseDate(text);
  return (
    <View>
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={typed.ok ? typed.value : ''}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{ position: 'absolute', inset: 0, width: 0, padding: 0, border: 0, opacity: 0 }}
      />
      <IconButton
        icon="calendar-outline"
        color={colors.action}
        label={t('details.pickDate')}
        onPress={() => input.current?.showPicker()}
      />
    </View>
  );
}
