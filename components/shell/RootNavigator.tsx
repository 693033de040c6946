import { Stack, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAlarmRefresh } from '@/lib/hooks/use-alarm-refresh';
import { useServices } from '@/lib/hooks/use-services';
import { useAppSelector } from '@/lib/hooks/use-store';

import { useStackOptions } from './use-stack-options';

export function RootNavigator() {
  const { scheduler } = useServices();
  // The imported `router` throws before the first render has finished, which is when a launching tap is reported.
  const router = useRouter();
  const hasPlace = useAppSelector((state) => state.places.current !== null);
  useAlarmRefresh();
  useEffect(() => scheduler.subscribeToTaps((path) => router.navigate(path)), [router, scheduler]);

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={hasPlace} redirectTo="onboarding">
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Screen name="onboarding" />
    </Stack>
  );
}
