import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the text or the label beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
