import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HijriRangeNotice } from '@/components/times/HijriRangeNotice';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getBrowsableYearRange } from '@/lib/domain/calendar/civil-month';
import { HIJRI_YEAR_RANGE } from '@/lib/domain/calendar/hijri-date';
import { countDaysUntilRamadan } from '@/lib/domain/fasting/fasting-table';
import { getRamadan, MAX_RAMADAN_DAYS } from '@/lib/domain/fasting/ramadan';
import { useCalendarFormatter } from '@/lib/hooks/use-calendar-formatter';
import { useFastingFormatter } from '@/lib/hooks/use-fasting-formatter';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useShare } from '@/lib/hooks/use-share';
import { useSetting } from '@/lib/hooks/use-store';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

import { TABLE_MODES, type TableSelection } from './use-table-selection';

function RamadanSummary({ hijriYear }: { hijriYear: number }) {
  const { t } = useTranslation();
  const { formatDateRange } = useCalendarFormatter();
  const { formatRamadanShareText } = useFastingFormatter();
  const shareText = useShare();
  const timetable = useTimetable();
  const daysUntilStart = countDaysUntilRamadan(timetable, hijriYear, useToday());
  const ramadan = getRamadan(timetable, hijriYear);
  if (!ramadan) return null;

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        {daysUntilStart !== null && (
          <Text variant="large" weight="bold" tone="brand">
            {t('fasting.daysUntilRamadan', { count: daysUntilStart })}
          </Text>
        )}
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text weight="semibold">
            {formatDateRange(ramadan.days[0].date, ramadan.days[MAX_RAMADAN_DAYS - 1].date)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('common.subjectToSighting')}
          </Text>
        </View>
      </View>
      <IconButton
        isOutlined
        icon="share-social-outline"
        tone="brand"
        label={t('fasting.shareRamadan')}
        onPress={() => shareText(formatRamadanShareText(hijriYear))}
      />
    </View>
  );
}

interface TableControlsProps {
  selection: TableSelection;
  onChange: (changes: Partial<TableSelection>) => void;
}

export function TableControls({ selection: { mode, hijriYear, gregorianYear }, onChange }: TableControlsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { describeRamadanBasis, describeYearBasis } = useFastingFormatter();
  const timetable = useTimetable();
  const [usesOfficialCalendar, setUsesOfficialCalendar] = useSetting('useOfficialCalendar');

  return (
    <View className="gap-3">
      <SegmentedControl
        label={t('fasting.timetable')}
        options={TABLE_MODES.map((value) => ({ value, label: t(`fasting.modes.${value}`) }))}
        value={mode}
        onChange={(value) => onChange({ mode: value })}
      />
      {mode === 'ramadan' ? (
        <>
          <Stepper
            label={t('calendar.year')}
            value={hijriYear}
            valueText={t('fasting.ramadanYear', { year: hijriYear })}
            range={HIJRI_YEAR_RANGE}
            onChange={(value) => onChange({ hijriYear: value })}
          />
          <RamadanSummary hijriYear={hijriYear} />
        </>
      ) : (
        <Stepper
          label={t('calendar.year')}
          value={gregorianYear}
          valueText={formatNumber(gregorianYear)}
          range={getBrowsableYearRange(timetable.settings.hijriOffset)}
          onChange={(value) => onChange({ gregorianYear: value })}
        />
      )}
      <HijriRangeNotice />
      {timetable.place.district !== null && (
        <ListGroup>
          <SwitchRow
            title={t('times.official')}
            isOn={usesOfficialCalendar}
            onChange={setUsesOfficialCalendar}
            className="px-3 py-2"
          />
        </ListGroup>
      )}
      <Notice
        testID="fasting-basis"
        message={mode === 'ramadan' ? describeRamadanBasis(hijriYear) : describeYearBasis(gregorianYear)}
      />
    </View>
  );
}
