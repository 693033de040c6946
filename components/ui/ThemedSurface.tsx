import { vars } from 'nativewind';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';
import { PALETTES } from '@/lib/theme/palette';
import { ColorSchemeContext } from '@/lib/theme/theme-context';

const COLOR_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Defines the color variables behind classes such as `bg-card`. The app root and each modal root need one. */
export function ThemedSurface({ className, children }: { className?: string; children: ReactNode }) {
  const colorScheme = use(ColorSchemeContext);
  return (
    <View className={mergeClasses('flex-1', className)} style={COLOR_VARIABLES[colorScheme]}>
      {children}
    </View>
  );
}
