import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import { useAlarmStatus, useNextOccurrence } from '@/lib/hooks/use-alarms';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useToday } from '@/lib/hooks/use-timetable';

import { AlarmBell } from './AlarmBell';
import { AlarmTouchable } from './AlarmTouchable';

/** A `ListGroup` row with an alarm's state and next ring. It opens the editor. */
export function AlarmRow({ kind }: { kind: AlarmKind }) {
  const { t } = useTranslation();
  const { getEventName, formatRelativeTime } = useFormatter();
  const today = useToday();
  const status = useAlarmStatus(kind);
  const { at, sound } = useNextOccurrence(kind);
  return (
    <AlarmTouchable kind={kind} testID={`alarm-${kind}`} className="flex-row items-center gap-3 px-4 py-2.5">
      <View aria-hidden>
        <AlarmBell kind={kind} />
      </View>
      <View className="flex-1">
        <Text variant="large" weight="semibold">
          {getEventName(kind)}
        </Text>
        {status === 'on' ? (
          <Text weight="semibold" tone="brand">
            {formatRelativeTime(at, today, kind)} · {t(`alarms.sounds.${sound}`)}
          </Text>
        ) : (
          <Text tone={status === 'off' ? 'muted' : 'accent'}>{t(`alarms.state.${status}`)}</Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </AlarmTouchable>
  );
}
