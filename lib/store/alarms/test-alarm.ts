import { getSettingsSound } from '@/lib/domain/alarms/sound';
import { SECOND_MS } from '@/lib/domain/time/instant';
import { buildTestNotification } from '@/lib/i18n/notifications';

import type { AppThunk } from '../store';
import { selectAlarmContext } from './alarms';
import { requestAlarmPermissions } from './permissions';

/** Long enough to lock the phone first. */
export const TEST_ALARM_DELAY_SECONDS = 10;

/** Resolves to false if notifications are not allowed. Rejects if the scheduler fails. */
export function scheduleTestAlarm(): AppThunk<boolean> {
  return async (dispatch, getState, { services: { scheduler, clock, soundPlayer } }) => {
    await dispatch(requestAlarmPermissions());
    const { canNotify } = await scheduler.getPermissions();
    if (!canNotify) return false;

    const state = getState();
    const at = clock.getNow() + TEST_ALARM_DELAY_SECONDS * SECOND_MS;
    const sound = getSettingsSound(selectAlarmContext(state, soundPlayer.hasAdhan));
    await scheduler.scheduleNotification(buildTestNotification(at, sound, state.settings.language));
    return true;
  };
}
