import type { Instant } from '@/lib/domain/time/instant';
import { useCurrentSecond } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { Text, type TextProps } from './Text';

interface CountdownProps extends TextProps {
  target: Instant;
}

/** hh:mm:ss until `target`. The only component that renders every second. */
export function Countdown({ target, ...props }: CountdownProps) {
  const now = useCurrentSecond();
  const { formatCountdown } = useFormatter();
  return (
    <Text role="timer" weight="bold" {...props}>
      {formatCountdown(target - now)}
    </Text>
  );
}
