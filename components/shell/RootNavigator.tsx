import { router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { useAlarmRefresh } from '@/lib/hooks/use-alarm-refresh';
import { useServices } from '@/lib/hooks/use-services';
import { useAppSelector } from '@/lib/hooks/use-store';

import { useStackOptions } from './use-stack-options';

export function RootNavigator() {
  const { scheduler } = useServices();
  const hasPlace = useAppSelector((state) => state.places.current !== null);
  useAlarmRefresh();
  useEffect(() => scheduler.subscribeToTaps((path) => router.navigate(path)), [scheduler]);

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={hasPlace} redirectTo="onboarding">
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Screen name="onboarding" />
    </Stack>
  );
}
