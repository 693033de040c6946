import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowClass } from '@/lib/hooks/use-window-class';

/** Lays its `Pane` children side by side in a wide window, and one under the other elsewhere. */
export function SplitPanes({ children }: { children: ReactNode }) {
  const { isSplitPane } = useWindowClass();
  return <View className={isSplitPane ? 'flex-row items-start gap-6' : 'gap-5'}>{children}</View>;
}

export function Pane({ flex = 1, children }: { flex?: number; children: ReactNode }) {
  const { isSplitPane } = useWindowClass();
  return (
    <View className="gap-5" style={isSplitPane && { flex }}>
      {children}
    </View>
  );
}
