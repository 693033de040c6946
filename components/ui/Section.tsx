import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown opposite the title. */
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, action, children, testID }: SectionProps) {
  return (
    <View className="gap-2" testID={testID}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" aria-level={2} variant="large" weight="bold" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
