import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClasses('rounded-xl border border-line bg-card p-4', className)} {...props} />;
}
