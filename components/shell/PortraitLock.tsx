import { Stack } from 'expo-router';

const SCREEN_OPTIONS = { orientation: 'portrait_up' } as const;

/** Keeps the stack screen that renders it upright. */
export function PortraitLock() {
  return <Stack.Screen options={SCREEN_OPTIONS} />;
}
