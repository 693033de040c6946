import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface FeaturedLinkProps {
  icon: IconName;
  label: string;
  title: string;
  description: string;
  href: Href;
}

export function FeaturedLink({ icon, label, title, description, href }: FeaturedLinkProps) {
  return (
    <Touchable role="link" onPress={() => router.navigate(href)}>
      <HeroCard className="gap-2 p-4">
        <View className="flex-row items-center justify-between gap-2">
          <Pill tone="on-hero" icon={icon} label={label} className="shrink" />
          <Icon name="arrow-forward" size={22} tone="on-hero-accent" />
        </View>
        <View>
          <Text variant="heading" weight="bold" tone="on-hero">
            {title}
          </Text>
          <Text tone="on-hero-muted">{description}</Text>
        </View>
      </HeroCard>
    </Touchable>
  );
}
