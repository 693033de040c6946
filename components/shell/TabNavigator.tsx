import { Tabs } from 'expo-router/js-tabs';

import { useColors } from '@/lib/theme/theme-context';

import { TabBar, TAB_BAR_INSET } from './TabBar';
import { TABS } from './tabs';
import { TabBarInsetContext } from './use-content-style';

export function TabNavigator() {
  const colors = useColors();
  return (
    <TabBarInsetContext value={TAB_BAR_INSET}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabBarInsetContext>
  );
}
