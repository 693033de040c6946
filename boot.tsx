import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppRuntime } from '@/components/shell/AppProviders';
import { Startup } from '@/components/shell/Startup';

// Created once: a new element would remount the router and lose its state.
const routerElement = <ExpoRoot context={require.context('./app')} />;

export function bootApp(loadRuntime: () => Promise<AppRuntime>): void {
  preventAutoHideAsync();
  registerRootComponent(function Root() {
    return <Startup loadRuntime={loadRuntime}>{routerElement}</Startup>;
  });
}
