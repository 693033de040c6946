import '@expo/metro-runtime';

import { bootApp } from '@/boot';
import { haptics } from '@/lib/adapters/haptics';
import { locationService } from '@/lib/adapters/location-service';
import { memoizeUntilRejected } from '@/lib/adapters/memoize-until-rejected';
import { soundPlayer } from '@/lib/adapters/sound-player';
import { openRepositories } from '@/lib/adapters/sqlite/open-repositories';
import { systemClock } from '@/lib/adapters/system-clock';
import { wakeLock } from '@/lib/adapters/wake-lock';
import type { Services } from '@/lib/ports/services';
import { loadStore } from '@/lib/store/store';

import { acquireDatabaseLock } from './database-lock';
import { exposeDebugFunctions } from './debug-functions';
import { readScenario, storeScenario } from './scenario';
import { createBrowserScheduler } from './stand-ins/browser-scheduler';
import { browserSharing } from './stand-ins/browser-sharing';
import { createOffsetClock } from './stand-ins/offset-clock';
import { createScriptedCompass } from './stand-ins/scripted-compass';
import { createScriptedLocation } from './stand-ins/scripted-location';

const scenario = readScenario(window.location.search);
const compass = createScriptedCompass(scenario.heading);
Object.assign(window, { setHeading: compass.setHeading });

bootApp(
  memoizeUntilRejected(async () => {
    await acquireDatabaseLock();
    const clock = scenario.now === undefined ? systemClock : createOffsetClock(scenario.now);
    const scheduler = createBrowserScheduler(scenario, clock, soundPlayer);
    const services: Services = {
      ...(await openRepositories()),
      clock,
      location: scenario.gps ? createScriptedLocation(scenario.gps) : locationService,
      compass,
      scheduler,
      soundPlayer,
      haptics,
      sharing: browserSharing,
      wakeLock,
    };
    await storeScenario(scenario, services);
    exposeDebugFunctions(services, scheduler.getPendingAlarms);
    return { services, store: await loadStore(services) };
  }),
);
