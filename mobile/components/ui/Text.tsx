import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typeScale, type TextVariant, type Weight } from '@/theme';
import { typeStyle } from '@/theme/type';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: string;
  /** Secondary grey. */
  muted?: boolean;
  centered?: boolean;
}

/** The font leaves room under the line for Bengali vowel signs, so its letters sit this much too high. */
const OPTICAL_DROP = 0.08;

export function Text({ variant = 'body', weight, color, muted, centered, style, ...rest }: TextProps) {
  const maxScale = rest.maxFontSizeMultiplier ?? typeScale[variant].maxScale;
  const type = typeStyle(variant, weight, maxScale);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={maxScale}
      style={[
        type,
        {
          color: color ?? (muted ? colors.secondary : colors.text),
          top: Math.round(type.fontSize * OPTICAL_DROP),
          includeFontPadding: false,
        },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
