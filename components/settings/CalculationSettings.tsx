import { useTranslation } from 'react-i18next';

import { IshraqWaitRow } from '@/components/times/IshraqWaitRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import { listRangeValues } from '@/lib/domain/integer-range';
import type { Timetable } from '@/lib/domain/prayer/timetable';
import { getAutomaticSettings, type Precaution } from '@/lib/domain/settings/automatic-settings';
import { ASR_SCHOOLS, METHODS, PRECAUTION_RANGE } from '@/lib/domain/settings/settings';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSetting } from '@/lib/hooks/use-store';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

import { AutomaticSettingRow } from './AutomaticSettingRow';

export function CalculationSettings() {
  const { t } = useTranslation();
  const { getEventName, formatDayTime } = useFormatter();
  const timetable = useTimetable();
  const today = useToday();
  const [usesOfficialCalendar, setUsesOfficialCalendar] = useSetting('useOfficialCalendar');
  const automatic = getAutomaticSettings(timetable.place.country);

  function describeTimes(source: Timetable, kinds: AlarmKind[]): string {
    return kinds.map((kind) => `${getEventName(kind)} ${formatDayTime(source.getDay(today), kind)}`).join('\n');
  }

  function describePrecaution(precaution: Precaution): string {
    if (precaution === 'district') return t('settings.precautionMin.district');
    return precaution === 0 ? t('common.off') : t('format.minutes', { minutes: precaution });
  }

  return (
    <Section title={t('settings.calculation')}>
      <ListGroup>
        <AutomaticSettingRow
          settingKey="method"
          icon="calculator-outline"
          automaticLabel={t(`settings.method.${automatic.method}`)}
          options={METHODS.map((value) => ({ value, label: t(`settings.method.${value}`) }))}
          describeEffect={(source) => describeTimes(source, ['fajr', 'isha'])}
        />
        <AutomaticSettingRow
          settingKey="asrSchool"
          icon="partly-sunny-outline"
          automaticLabel={t(`settings.asrSchool.${automatic.asrSchool}`)}
          options={ASR_SCHOOLS.map((value) => ({ value, label: t(`settings.asrSchool.${value}`) }))}
          describeEffect={(source) => describeTimes(source, ['asr'])}
        />
        <IshraqWaitRow testID="setting-ishraqWaitMin" description={describeTimes(timetable, ['ishraq'])} />
        <AutomaticSettingRow
          settingKey="precautionMin"
          icon="shield-checkmark-outline"
          automaticLabel={describePrecaution(automatic.precaution)}
          options={listRangeValues(PRECAUTION_RANGE).map((value) => ({ value, label: describePrecaution(value) }))}
          describeEffect={(source) => describeTimes(source, ['sehri', 'iftar'])}
        />
        {timetable.place.district !== null && (
          <SwitchRow
            icon="ribbon-outline"
            title={t('times.official')}
            description={t('settings.officialCalendarHelp')}
            isOn={usesOfficialCalendar}
            onChange={setUsesOfficialCalendar}
          />
        )}
      </ListGroup>
    </Section>
  );
}
