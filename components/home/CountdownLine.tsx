import { View } from 'react-native';

import { Countdown } from '@/components/ui/Countdown';
import { Text } from '@/components/ui/Text';
import type { Instant } from '@/lib/domain/time/instant';

export function CountdownLine({ label, target }: { label: string; target: Instant }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1">
      <Text tone="muted">{label}</Text>
      <Countdown target={target} variant="heading" />
    </View>
  );
}
