import { createAlarmScheduler, enableForegroundAlarms } from '@/lib/adapters/alarm-scheduler';
import { registerBackgroundTask } from '@/lib/adapters/background-task';
import { compass } from '@/lib/adapters/compass';
import { haptics } from '@/lib/adapters/haptics';
import { locationService } from '@/lib/adapters/location-service';
import { memoizeUntilRejected } from '@/lib/adapters/memoize-until-rejected';
import { sharing } from '@/lib/adapters/sharing';
import { soundFileNames, soundPlayer } from '@/lib/adapters/sound-player';
import { openRepositories } from '@/lib/adapters/sqlite/open-repositories';
import { systemClock } from '@/lib/adapters/system-clock';
import { wakeLock } from '@/lib/adapters/wake-lock';
import type { Services } from '@/lib/ports/services';
import { rescheduleAlarms } from '@/lib/store/alarms/reschedule';
import { loadStore } from '@/lib/store/store';

import { bootApp } from './boot';

// The screens and the background task share one runtime, so that their reschedules never overlap.
// With the app closed, the task is the first caller and the store is loaded from SQLite.
const loadRuntime = memoizeUntilRejected(async () => {
  const services: Services = {
    ...(await openRepositories()),
    clock: systemClock,
    location: locationService,
    compass,
    scheduler: createAlarmScheduler(soundFileNames),
    soundPlayer,
    haptics,
    sharing,
    wakeLock,
  };
  return { services, store: await loadStore(services) };
});

enableForegroundAlarms();
registerBackgroundTask(async () => {
  const { store } = await loadRuntime();
  await store.dispatch(rescheduleAlarms());
});
bootApp(loadRuntime);
