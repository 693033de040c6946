import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorRole } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorRole;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'brand' }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
