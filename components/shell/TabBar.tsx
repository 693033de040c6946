import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { mergeClasses } from '@/lib/theme/merge-classes';
import { SHADOWS } from '@/lib/theme/palette';

import { TABS } from './tabs';

const BAR_HEIGHT = 62;
const BOTTOM_MARGIN = 8;
export const TAB_BAR_INSET = BAR_HEIGHT + BOTTOM_MARGIN;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      style={[styles.container, { left: insets.left, right: insets.right, bottom: insets.bottom + BOTTOM_MARGIN }]}
    >
      <View role="tablist" className="flex-row rounded-[24px] border border-line bg-card p-1" style={styles.bar}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (!route) return null;
          const isActive = route === state.routes[state.index];
          const tone = isActive ? 'accent' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigateToTab(route.key)}
              className={mergeClasses(
                'flex-1 items-center justify-center rounded-[20px]',
                isActive ? 'bg-accent-tint' : 'bg-card',
              )}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} tone={tone} />
              <Text isFixedSize variant="caption" weight={isActive ? 'bold' : 'regular'} tone={tone}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', paddingHorizontal: 12, alignItems: 'center', pointerEvents: 'box-none' },
  bar: { width: '100%', maxWidth: 720, height: BAR_HEIGHT, boxShadow: SHADOWS.floating },
});
