import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { listRangeValues } from '@/lib/domain/integer-range';
import { getAutomaticSettings } from '@/lib/domain/settings/automatic-settings';
import { HIJRI_OFFSET_RANGE } from '@/lib/domain/settings/settings';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSetting } from '@/lib/hooks/use-store';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

import { AutomaticSettingRow } from './AutomaticSettingRow';

export function HijriSettings() {
  const { t } = useTranslation();
  const { formatSignedNumber, formatHijriDate, formatDayTime } = useFormatter();
  const timetable = useTimetable();
  const now = useCurrentMinute();
  const sunset = formatDayTime(timetable.getDay(useToday()), 'sunset');
  const [changesAtSunset, setChangesAtSunset] = useSetting('hijriAtSunset');

  return (
    <Section title={t('settings.hijri')}>
      <ListGroup>
        <AutomaticSettingRow
          settingKey="hijriOffset"
          icon="calendar-outline"
          automaticLabel={formatSignedNumber(getAutomaticSettings(timetable.place.country).hijriOffset)}
          options={listRangeValues(HIJRI_OFFSET_RANGE).map((value) => ({ value, label: formatSignedNumber(value) }))}
          describeEffect={(source) => formatHijriDate(source.getHijriDateAt(now))}
        />
        <SwitchRow
          icon="moon-outline"
          title={t('settings.hijriAtSunset')}
          description={
            changesAtSunset ? t('settings.hijriChangesAt', { time: sunset }) : t('settings.hijriChangesAtMidnight')
          }
          isOn={changesAtSunset}
          onChange={setChangesAtSunset}
        />
      </ListGroup>
    </Section>
  );
}
