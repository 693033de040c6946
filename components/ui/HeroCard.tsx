import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';
import { HERO_GRADIENTS, SHADOWS } from '@/lib/theme/palette';

type HeroTone = keyof typeof HERO_GRADIENTS;

interface HeroCardProps extends ViewProps {
  tone?: HeroTone;
}

/** A dark gradient card in both themes. Its text takes the `on-hero` tones. */
export function HeroCard({ tone = 'brand', className, ...props }: HeroCardProps) {
  return (
    <LinearGradient
      colors={HERO_GRADIENTS[tone]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 16, boxShadow: SHADOWS.hero }}
    >
      <View className={mergeClasses('gap-3 rounded-2xl border border-hero-fill p-5', className)} {...props} />
    </LinearGradient>
  );
}
