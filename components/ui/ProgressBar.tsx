import { View } from 'react-native';

import { clamp } from '@/lib/domain/math';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** For use on a `HeroCard`. */
export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const percent = Math.floor(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-hero-line"
    >
      <View className="h-full rounded-full bg-on-hero-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
