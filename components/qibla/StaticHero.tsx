import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/lib/theme/theme-context';

import { KaabaShape } from './KaabaShape';

interface StaticHeroProps {
  /** Why there is no needle. */
  explanation: string;
  children: ReactNode;
}

export function StaticHero({ explanation, children }: StaticHeroProps) {
  const colors = useColors();
  return (
    <HeroCard testID="qibla-static">
      <View className="items-center">
        <View aria-hidden>
          <Svg width={120} height={120} viewBox="-60 -60 120 120">
            <G fill={colors['hero-fill']} stroke={colors['hero-line']}>
              <Rect x={-41} y={-41} width={82} height={82} />
              <Rect x={-41} y={-41} width={82} height={82} transform="rotate(45)" />
            </G>
            <KaabaShape radius={35} />
          </Svg>
        </View>
        {children}
      </View>
      <Text tone="on-hero-muted" className="border-t border-hero-line pt-3 text-center">
        {explanation}
      </Text>
    </HeroCard>
  );
}
