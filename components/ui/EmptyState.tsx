import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-[420px] items-center gap-3 self-center px-2 py-10">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-brand-tint">
        <Icon name={icon} size={30} />
      </View>
      <Text variant="heading" weight="bold" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
