import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IntegerRange } from '@/lib/domain/integer-range';
import { clamp } from '@/lib/domain/math';

import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

interface StepperProps {
  /** What is being changed, for the buttons' accessible names. */
  label: string;
  value: number;
  valueText: string;
  range: IntegerRange;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, range, step = 1, onChange }: StepperProps) {
  const { t } = useTranslation();
  const stepValue = (difference: number) => onChange(clamp(value + difference, range.min, range.max));
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        isOutlined
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => stepValue(-step)}
      />
      <View className="min-h-11 flex-1 justify-center rounded-lg bg-inset px-2">
        <LiveText variant="large" weight="semibold" className="text-center">
          {valueText}
        </LiveText>
      </View>
      <IconButton
        isOutlined
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= range.max}
        onPress={() => stepValue(step)}
      />
    </View>
  );
}
