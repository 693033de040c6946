import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/lib/theme/fonts';

import { AppProviders, type AppRuntime } from './AppProviders';
import { StartupErrorScreen } from './StartupErrorScreen';

type StartupResult = { runtime: AppRuntime } | { error: unknown };

interface StartupProps {
  loadRuntime: () => Promise<AppRuntime>;
  children: ReactNode;
}

/** Holds the splash screen until the fonts and the user's data are loaded. */
export function Startup({ loadRuntime, children }: StartupProps) {
  const [result, setResult] = useState<StartupResult | null>(null);

  const startApp = useCallback(() => {
    Promise.all([loadRuntime(), loadFonts(FONT_ASSETS)]).then(
      ([runtime]) => setResult({ runtime }),
      (error: unknown) => {
        console.warn('Startup failed.', error);
        setResult({ error });
      },
    );
  }, [loadRuntime]);

  useEffect(startApp, [startApp]);
  useEffect(() => {
    if (result) hideSplashScreen();
  }, [result]);

  if (!result) return null;
  if ('error' in result) return <StartupErrorScreen error={result.error} onRetry={startApp} />;
  return <AppProviders runtime={result.runtime}>{children}</AppProviders>;
}
