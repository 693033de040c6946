import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
  testID?: string;
}

/** For use in a `TileGrid`. */
export function StatTile({ icon, label, value, testID }: StatTileProps) {
  return (
    <Card accessible testID={testID} className="grow gap-1 p-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} />
        <Text tone="muted" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="heading" weight="bold">
        {value}
      </Text>
    </Card>
  );
}
