import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ALL_WEEKDAYS } from '@/lib/domain/time/civil-date';
import { useFormatter } from '@/lib/hooks/use-formatter';

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

/** The last selected day cannot be cleared, so an enabled alarm always has a next ring. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const { getShortWeekdayName } = useFormatter();

  function toggleWeekday(weekday: number): void {
    const weekdays = value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday].sort();
    if (weekdays.length > 0) onChange(weekdays);
  }

  return (
    <View className="flex-row flex-wrap gap-[3px]">
      {ALL_WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={getShortWeekdayName(weekday)}
          isSelected={value.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          className="grow px-1"
        />
      ))}
    </View>
  );
}
