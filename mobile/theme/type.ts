import type { TextStyle } from 'react-native';
import { fonts, typeScale, type TextVariant, type Weight } from './index';
import { browserTextScale } from './text-scale';

export function typeStyle(variant: TextVariant, weight?: Weight, maxScale?: number) {
  const type = typeScale[variant];
  const scale = Math.min(browserTextScale, maxScale ?? type.maxScale);
  return {
    fontFamily: fonts[weight ?? type.weight],
    fontSize: type.size * scale,
    lineHeight: Math.round(type.line * scale),
  } satisfies TextStyle;
}
