import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  iconSize?: number;
  /** Must set the circle's width and height. */
  className: string;
}

export function IconBadge({ icon, iconSize, className }: IconBadgeProps) {
  return (
    <View className={mergeClasses('items-center justify-center rounded-full bg-brand-tint', className)}>
      <Icon name={icon} size={iconSize} />
    </View>
  );
}
