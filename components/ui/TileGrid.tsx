import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Two equal columns. A tile whose text needs more than half the width, as with large text, takes a whole row. */
export function TileGrid({ children }: { children: ReactNode }) {
  const tiles = Children.toArray(children).filter(isValidElement);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {tiles.map((tile) => (
        <View key={tile.key} className="min-w-[49.9%] max-w-full grow p-1">
          {tile}
        </View>
      ))}
    </View>
  );
}
