import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import type { AlarmContext, Occurrence } from '@/lib/domain/alarms/occurrence';
import { getNextOccurrence } from '@/lib/domain/alarms/planner';
import { selectAlarmContext } from '@/lib/store/alarms/alarms';
import { selectAreNotificationsDenied } from '@/lib/store/alarms/delivery';

import { useCurrentMinute } from './use-clock';
import { useServices } from './use-services';
import { useAppSelector } from './use-store';

type AlarmStatus = 'on' | 'off' | 'notDelivering';

export function useAlarmContext(): AlarmContext {
  const { soundPlayer } = useServices();
  return useAppSelector((state) => selectAlarmContext(state, soundPlayer.hasAdhan));
}

export function useAlarmStatus(kind: AlarmKind): AlarmStatus {
  return useAppSelector((state) => {
    if (!state.alarms[kind].enabled) return 'off';
    return selectAreNotificationsDenied(state) ? 'notDelivering' : 'on';
  });
}

export function useNextOccurrence(kind: AlarmKind): Occurrence {
  const alarm = useAppSelector((state) => state.alarms[kind]);
  return getNextOccurrence(alarm, useAlarmContext(), useCurrentMinute());
}
