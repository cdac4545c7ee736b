import { latinDigits } from '@partner/domain/rules/digits';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Text } from './Text';

interface CodeBoxesProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  length: 4 | 6;
  label: string;
  value: string;
  /** Gets Latin digits only, whatever was typed or pasted. */
  onChange: (code: string) => void;
  invalid?: boolean;
  /** Lets the phone fill the code in from a text message. */
  fromSms?: boolean;
}

interface BoxProps {
  digit?: string;
  side: number;
  invalid?: boolean;
  current: boolean;
}

function Box({ digit, side, invalid, current }: BoxProps) {
  const size = { maxWidth: side, minHeight: Math.max(side, 56) };
  return (
    <View style={[styles.box, size, invalid && styles.invalid, current && styles.current]}>
      <Text variant="heading">{digit}</Text>
    </View>
  );
}

/** One invisible input lies over the boxes, so that paste and autofill work. */
export function CodeBoxes({
  length,
  label,
  value,
  onChange,
  invalid,
  fromSms,
  autoFocus,
  onSubmitEditing,
}: CodeBoxesProps) {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  // Android shows no keyboard for a field that is focused before its modal's window is.
  const focusLate = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!focusLate) return;
    const timer = setTimeout(() => input.current?.focus(), 200);
    return () => clearTimeout(timer);
  }, [focusLate]);

  const side = length === 4 ? 60 : 48;
  return (
    <View>
      <View aria-hidden style={[styles.row, { gap: length === 4 ? space.m : 6 }]}>
        {Array.from({ length }, (_, index) => (
          <Box
            key={index}
            digit={value[index]}
            side={side}
            invalid={invalid}
            current={focused && index === Math.min(value.length, length - 1)}
          />
        ))}
      </View>
      <TextInput
        ref={input}
        autoFocus={autoFocus && !focusLate}
        onSubmitEditing={onSubmitEditing}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChangeText={(text) => onChange(latinDigits(text).replace(/\D/g, '').slice(0, length))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete={fromSms ? 'one-time-code' : 'off'}
        submitBehavior="submit"
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  invalid: { borderColor: colors.danger },
  current: { borderColor: colors.action },
  // iOS gives no touches to a view that is wholly transparent.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
