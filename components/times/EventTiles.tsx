import { View } from 'react-native';

import { AlarmBell } from '@/components/alarm-editor/AlarmBell';
import { AlarmTouchable } from '@/components/alarm-editor/AlarmTouchable';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/TileGrid';
import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import { useFormatter } from '@/lib/hooks/use-formatter';

interface EventTilesProps {
  day: DayTimes;
  kinds: AlarmKind[];
  /** A line under each tile's time. */
  detail?: string;
}

/** Inset tiles for use inside a card. Each shows one time of `day` and opens its alarm. */
export function EventTiles({ day, kinds, detail }: EventTilesProps) {
  const { getEventName, formatDayTime } = useFormatter();
  return (
    <TileGrid>
      {kinds.map((kind) => (
        <AlarmTouchable key={kind} kind={kind} testID={`time-${kind}`} className="grow rounded-lg bg-inset px-2.5 py-2">
          <Text tone="muted">{getEventName(kind)}</Text>
          <View className="flex-row items-center justify-between">
            <Text testID="start-time" variant="large" weight="bold" className="shrink">
              {formatDayTime(day, kind)}
            </Text>
            <AlarmBell kind={kind} />
          </View>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </AlarmTouchable>
      ))}
    </TileGrid>
  );
}
