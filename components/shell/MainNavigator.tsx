import { Stack } from 'expo-router';

import { useStackOptions } from './use-stack-options';

/** Every screen that needs a place: the tabs, and the screens pushed over them. */
export function MainNavigator() {
  return <Stack screenOptions={useStackOptions()} />;
}
