import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useColors } from '@/lib/theme/theme-context';

const STAR_POINTS =
  '22,1 28.2,7.2 36.8,7.2 36.8,15.8 43,22 36.8,28.2 36.8,36.8 28.2,36.8 ' +
  '22,43 15.8,36.8 7.2,36.8 7.2,28.2 1,22 7.2,15.8 7.2,7.2 15.8,7.2';

/** A surah or para number in an eight-pointed star. */
export function NumberBadge({ value }: { value: number }) {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  return (
    <View className="h-11 w-11 items-center justify-center">
      <Svg aria-hidden viewBox="0 0 44 44" style={StyleSheet.absoluteFill}>
        <Polygon points={STAR_POINTS} fill={colors['brand-tint']} stroke={colors['brand-line']} />
      </Svg>
      <Text isFixedSize weight="bold" tone="brand">
        {formatNumber(value)}
      </Text>
    </View>
  );
}
