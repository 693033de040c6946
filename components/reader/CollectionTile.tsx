import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface CollectionTileProps {
  icon: IconName;
  title: string;
  description: string;
  countLabel: string;
  href: Href;
}

/** Opens a dua category or a Learn section. For use in a `TileGrid`. */
export function CollectionTile({ icon, title, description, countLabel, href }: CollectionTileProps) {
  return (
    <Touchable
      role="link"
      aria-label={[title, countLabel, description].join(', ')}
      onPress={() => router.navigate(href)}
      className="grow rounded-2xl border border-line bg-card py-3 pl-3 pr-1"
    >
      <View className="mb-2 flex-row items-center justify-between gap-1 pr-2">
        <IconBadge icon={icon} iconSize={22} className="h-10 w-10" />
        <Pill label={countLabel} />
      </View>
      <Text variant="large" weight="semibold">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {description}
      </Text>
    </Touchable>
  );
}
