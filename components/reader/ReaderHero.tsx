import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import type { IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';

import { ReaderText } from './ReaderText';

interface ReaderHeroProps {
  icon: IconName;
  /** Names the list that the text belongs to. */
  label: string;
  title: string;
  description: string;
}

export function ReaderHero({ icon, label, title, description }: ReaderHeroProps) {
  return (
    <HeroCard className="gap-2 p-4">
      <Pill tone="on-hero" icon={icon} label={label} className="self-start" />
      <View className="gap-1">
        <ReaderText role="heading" aria-level={2} variant="title" weight="bold" tone="on-hero">
          {title}
        </ReaderText>
        <ReaderText variant="large" tone="on-hero-muted">
          {description}
        </ReaderText>
      </View>
    </HeroCard>
  );
}
