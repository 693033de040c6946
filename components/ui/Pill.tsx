import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_CLASSES = {
  muted: 'border-line bg-inset',
  brand: 'border-brand-line bg-brand-tint',
  accent: 'border-accent-tint bg-accent-tint',
  success: 'border-success-line bg-success-tint',
  danger: 'border-danger-line bg-danger-tint',
  'on-hero': 'border-hero-line bg-hero-fill',
};

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONE_CLASSES;
  className?: string;
}

export function Pill({ label, icon, tone = 'muted', className }: PillProps) {
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 rounded-2xl border px-2.5 py-0.5',
        TONE_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
