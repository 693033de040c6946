import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemedSurface } from '@/components/ui/ThemedSurface';
import type { Settings } from '@/lib/domain/settings/settings';
import { PALETTES } from '@/lib/theme/palette';
import { ColorSchemeContext } from '@/lib/theme/theme-context';

export function AppTheme({ theme, children }: { theme: Settings['theme']; children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  // Applies the setting to native views, such as the keyboard.
  useEffect(() => nativeColorScheme.set(theme), [theme]);
  useEffect(() => {
    setBackgroundColorAsync(PALETTES[colorScheme].page).catch(console.warn);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemedSurface className="bg-page">{children}</ThemedSurface>
    </ColorSchemeContext>
  );
}
