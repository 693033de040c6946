import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="overflow-hidden p-0">
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-line' : 'border-line'}>
          {row}
        </View>
      ))}
    </Card>
  );
}
