import { useIsFocused } from 'expo-router';

import { floorToMinute, type Instant } from '@/lib/domain/time/instant';
import { useClockSelector } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { Text, type TextProps } from './Text';

interface CountdownProps extends TextProps {
  target: Instant;
}

/** hh:mm:ss until `target`. The only component that renders every second. */
export function Countdown({ target, ...props }: CountdownProps) {
  // Behind another screen, once a minute is enough.
  const isScreenFocused = useIsFocused();
  const now = useClockSelector((instant) => (isScreenFocused ? instant : floorToMinute(instant)));
  const { formatCountdown } = useFormatter();
  return (
    <Text role="timer" weight="bold" {...props}>
      {formatCountdown(target - now)}
    </Text>
  );
}
