import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthSheet } from '@/components/pickers/MonthSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toBanglaDate } from '@/lib/domain/calendar/bangla-date';
import {
  type CivilMonth,
  getBrowsableMonthRange,
  getCivilMonth,
  listMonthDates,
} from '@/lib/domain/calendar/civil-month';
import { clamp } from '@/lib/domain/math';
import { type CivilDate, getDateParts } from '@/lib/domain/time/civil-date';
import { useCalendarFormatter } from '@/lib/hooks/use-calendar-formatter';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

interface DateBarProps {
  month: CivilMonth;
  onChange: (month: CivilMonth) => void;
}

function TodayBadge({ today, onPress }: { today: CivilDate; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Touchable
      role="button"
      aria-label={t('calendar.showToday')}
      onPress={onPress}
      className="overflow-hidden rounded-lg border border-brand bg-card"
    >
      <Text variant="caption" weight="bold" tone="on-brand" className="bg-brand px-1 text-center">
        {t('common.today')}
      </Text>
      <Text variant="heading" weight="bold" className="text-center">
        {formatNumber(getDateParts(today).day)}
      </Text>
    </Touchable>
  );
}

function MonthNavigation({ month, onChange }: DateBarProps) {
  const { t } = useTranslation();
  const { formatMonth } = useCalendarFormatter();
  const { min, max } = getBrowsableMonthRange(useTimetable().settings.hijriOffset);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const stepMonth = (difference: number) => onChange(clamp(month + difference, min, max));

  function confirmMonth(pickedMonth: CivilMonth): void {
    setIsPickerOpen(false);
    onChange(pickedMonth);
  }

  return (
    <View className="flex-row items-center rounded-xl border border-line bg-card">
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        disabled={month <= min}
        onPress={() => stepMonth(-1)}
      />
      <Touchable
        role="button"
        aria-label={`${formatMonth(month)}, ${t('calendar.pickMonth')}`}
        onPress={() => setIsPickerOpen(true)}
        className="flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1"
      >
        <LiveText testID="month-title" variant="large" weight="bold" className="text-center">
          {formatMonth(month)}
        </LiveText>
        <Icon name="chevron-down" size={14} tone="muted" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        disabled={month >= max}
        onPress={() => stepMonth(1)}
      />
      {isPickerOpen && (
        <MonthSheet initialMonth={month} onConfirm={confirmMonth} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

/** Names the month in all three calendars, and changes it. */
export function DateBar({ month, onChange }: DateBarProps) {
  const { t } = useTranslation();
  const { labelBanglaDate } = useFormatter();
  const { formatMonthSpan } = useCalendarFormatter();
  const timetable = useTimetable();
  const today = useToday();
  const dates = listMonthDates(month);
  const hijriDates = dates.map(timetable.getHijriDate).filter((hijriDate) => hijriDate !== null);
  const banglaMonthSpan = formatMonthSpan('bangla', dates.map(toBanglaDate));

  return (
    <View className="gap-3">
      <MonthNavigation month={month} onChange={onChange} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {hijriDates.length > 0 && (
            <Text weight="bold" tone="brand">
              {t('format.hijriDate', { date: formatMonthSpan('hijri', hijriDates) })}
            </Text>
          )}
          <Text tone="muted">{labelBanglaDate(banglaMonthSpan, timetable.place.country)}</Text>
        </View>
        <TodayBadge today={today} onPress={() => onChange(getCivilMonth(today))} />
      </View>
    </View>
  );
}
