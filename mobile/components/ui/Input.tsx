import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, sizes, space, typeScale } from '@/theme';
import { typeStyle } from '@/theme/type';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a chat box. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Fixed text before the value, such as +91 or ₹. */
  prefix?: string;
  /** A button inside the box, after the value. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hideLabel,
  error,
  hint,
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = typeStyle('body');
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.refused]}>
        {prefix && (
          <Text variant="label" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={typeScale.body.maxScale}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }, rest.multiline && styles.multiline, style]}
        />
        {suffix}
      </View>
      {error ? (
        <Text role="alert" variant="small" color={colors.danger}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.fill,
  },
  focused: { borderColor: colors.action },
  refused: { borderColor: colors.danger },
  prefix: { marginLeft: space.l, marginRight: -space.s },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch + space.xs,
    paddingHorizontal: space.l,
    paddingTop: space.m + 2,
    paddingBottom: space.m - 1,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
});
