import { useState } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { ListRow, type ListRowProps } from './ListRow';
import { TextWidthProbe } from './TextWidthProbe';

/** In line heights. In a narrower row, a long word does not fit between the icon and the track. */
const MIN_WIDTH_FOR_ICON = 9;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the target is large and a screen reader finds one control. */
export function SwitchRow({ icon, isOn, onChange, ...props }: SwitchRowProps) {
  const [isIconVisible, setIsIconVisible] = useState(true);
  const track = (
    <View
      className={mergeClasses(
        'h-8 w-[52px] justify-center rounded-full border-2 px-0.5',
        isOn ? 'items-end border-brand bg-brand' : 'items-start border-control bg-inset',
      )}
    >
      <View className={mergeClasses('rounded-full', isOn ? 'h-6 w-6 bg-on-brand' : 'ml-1 h-4 w-4 bg-control')} />
    </View>
  );
  return (
    <View>
      <TextWidthProbe onMeasure={(width) => setIsIconVisible(width >= MIN_WIDTH_FOR_ICON)} />
      <ListRow
        role="switch"
        aria-checked={isOn}
        icon={isIconVisible ? icon : undefined}
        trailing={track}
        onPress={() => onChange(!isOn)}
        {...props}
      />
    </View>
  );
}
