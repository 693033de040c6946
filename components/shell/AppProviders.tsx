import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { createTicker } from '@/lib/hooks/ticker';
import { TickerContext } from '@/lib/hooks/use-clock';
import { ServicesContext } from '@/lib/hooks/use-services';
import { useSetting } from '@/lib/hooks/use-store';
import { i18n } from '@/lib/i18n/i18n';
import type { Services } from '@/lib/ports/services';
import type { AppStore } from '@/lib/store/store';

import { AppTheme } from './AppTheme';

export interface AppRuntime {
  services: Services;
  store: AppStore;
}

/** Queries read local SQLite: they work offline, never go stale, and are cheap to drop when no screen uses them. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function UserPreferences({ children }: { children: ReactNode }) {
  const [language] = useSetting('language');
  const [theme] = useSetting('theme');
  const localizedI18n = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);
  return (
    <I18nextProvider i18n={localizedI18n}>
      <AppTheme theme={theme}>{children}</AppTheme>
    </I18nextProvider>
  );
}

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [ticker] = useState(() => createTicker(runtime.services.clock));
  useEffect(() => ticker.start(), [ticker]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={runtime.services}>
        <StoreProvider store={runtime.store}>
          <QueryClientProvider client={queryClient}>
            <TickerContext value={ticker}>
              <UserPreferences>{children}</UserPreferences>
            </TickerContext>
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
