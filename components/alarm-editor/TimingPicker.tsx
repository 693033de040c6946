import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { type Alarm, getOffsetRange } from '@/lib/domain/alarms/alarm';
import { type IntegerRange, isInRange } from '@/lib/domain/integer-range';
import { useFormatter } from '@/lib/hooks/use-formatter';

const OFFSET_PRESETS = [-60, -45, -30, -15, -10, -5, 0, 5, 10, 15, 30, 60];
const CLOCK_PRESETS = [7, 8, 9, 10, 11, 12].map((hour) => hour * 60);
const CLOCK_RANGE = { min: 4 * 60, max: 15 * 60 };
const DEFAULT_CLOCK_MINUTE = 10 * 60;

interface PresetChipsProps {
  presets: number[];
  range: IntegerRange;
  value: number;
  getLabel: (preset: number) => string;
  getAccessibleLabel: (preset: number) => string;
  onChange: (value: number) => void;
}

function PresetChips({ presets, range, value, getLabel, getAccessibleLabel, onChange }: PresetChipsProps) {
  return (
    <View className="flex-row flex-wrap gap-1">
      {presets
        .filter((preset) => isInRange(preset, range))
        .map((preset) => (
          <Chip
            key={preset}
            label={getLabel(preset)}
            aria-label={getAccessibleLabel(preset)}
            isSelected={preset === value}
            onPress={() => onChange(preset)}
            className="min-w-[15.3%] grow px-1"
          />
        ))}
    </View>
  );
}

interface TimingPickerProps {
  alarm: Alarm;
  onChange: (changes: Partial<Alarm>) => void;
}

export function TimingPicker({ alarm, onChange }: TimingPickerProps) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber, formatMinuteOfDay } = useFormatter();
  const { kind, offsetMin, clockMinute } = alarm;

  function describeOffset(minutes: number): string {
    if (minutes === 0) return t('alarms.onTime');
    return t(minutes < 0 ? 'alarms.minutesBefore' : 'alarms.minutesAfter', { minutes: Math.abs(minutes) });
  }

  function renderOffsetControls() {
    const field = {
      value: offsetMin,
      range: getOffsetRange(kind),
      onChange: (value: number) => onChange({ offsetMin: value }),
    };
    return (
      <>
        <Stepper {...field} label={t('alarms.offset')} valueText={describeOffset(offsetMin)} />
        <PresetChips
          {...field}
          presets={OFFSET_PRESETS}
          getLabel={formatSignedNumber}
          getAccessibleLabel={describeOffset}
        />
      </>
    );
  }

  function renderClockControls(minuteOfDay: number) {
    const field = {
      value: minuteOfDay,
      range: CLOCK_RANGE,
      onChange: (value: number) => onChange({ clockMinute: value }),
    };
    const getHourLabel = (preset: number) => formatNumber(`${preset / 60}:00`);
    return (
      <>
        <Stepper {...field} step={5} label={t('alarms.clockTime')} valueText={formatMinuteOfDay(minuteOfDay)} />
        <PresetChips
          {...field}
          presets={CLOCK_PRESETS}
          getLabel={getHourLabel}
          getAccessibleLabel={formatMinuteOfDay}
        />
      </>
    );
  }

  return (
    <>
      {kind === 'chasht' && (
        <SegmentedControl
          label={t('alarms.timing')}
          options={[
            { value: false, label: t('alarms.byOffset') },
            { value: true, label: t('alarms.byClock') },
          ]}
          value={clockMinute !== null}
          onChange={(usesClock) => onChange({ clockMinute: usesClock ? (clockMinute ?? DEFAULT_CLOCK_MINUTE) : null })}
        />
      )}
      {clockMinute === null ? renderOffsetControls() : renderClockControls(clockMinute)}
    </>
  );
}
