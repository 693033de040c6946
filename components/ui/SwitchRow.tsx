import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the target is large and a screen reader finds one control. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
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
  return <ListRow role="switch" aria-checked={isOn} trailing={track} onPress={() => onChange(!isOn)} {...props} />;
}
