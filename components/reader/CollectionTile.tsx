import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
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
        <View className="h-10 w-10 items-center justify-center rounded-full bg-brand-tint">
          <Icon name={icon} size={22} />
        </View>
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
