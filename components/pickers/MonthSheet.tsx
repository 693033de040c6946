import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import {
  type CivilMonth,
  createCivilMonth,
  getBrowsableMonthRange,
  getBrowsableYearRange,
  getMonthParts,
  listYearMonths,
} from '@/lib/domain/calendar/civil-month';
import { clamp } from '@/lib/domain/math';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable } from '@/lib/hooks/use-timetable';

interface MonthSheetProps {
  initialMonth: CivilMonth;
  onConfirm: (month: CivilMonth) => void;
  onClose: () => void;
}

/** Picks a Gregorian month and year within the Hijri table. */
export function MonthSheet({ initialMonth, onConfirm, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const { formatNumber, getMonthName } = useFormatter();
  const { hijriOffset } = useTimetable().settings;
  const { min, max } = getBrowsableMonthRange(hijriOffset);
  const [requestedMonth, setRequestedMonth] = useState(initialMonth);
  const selectedMonth = clamp(requestedMonth, min, max);
  const { year, month } = getMonthParts(selectedMonth);

  return (
    <Sheet
      title={t('calendar.pickMonth')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedMonth)} />}
    >
      <Stepper
        label={t('calendar.year')}
        value={year}
        valueText={formatNumber(year)}
        range={getBrowsableYearRange(hijriOffset)}
        onChange={(newYear) => setRequestedMonth(createCivilMonth(newYear, month))}
      />
      <View role="radiogroup" aria-label={t('calendar.month')} className="-m-1 flex-row flex-wrap">
        {listYearMonths(year).map((option) => (
          <View key={option} className="min-w-[33.3%] grow p-1">
            <Chip
              label={getMonthName('gregorian', getMonthParts(option).month)}
              isSelected={option === selectedMonth}
              disabled={option < min || option > max}
              onPress={() => setRequestedMonth(option)}
              className="px-1"
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
