import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListRowProps } from '@/components/ui/ListRow';
import { SheetRow } from '@/components/ui/SheetRow';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { ISHRAQ_WAIT_RANGE } from '@/lib/domain/settings/settings';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSetting } from '@/lib/hooks/use-store';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

/** The setting for the wait after sunrise. Its sheet shows the effect on today's Ishraq. */
export function IshraqWaitRow(props: Pick<ListRowProps, 'description' | 'testID'>) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatter();
  const [minutes, setMinutes] = useSetting('ishraqWaitMin');
  const day = useTimetable().getDay(useToday());
  const title = t('settings.ishraqWait.title');
  const valueText = t('format.minutes', { minutes });
  return (
    <SheetRow icon="hourglass-outline" title={title} value={valueText} {...props}>
      <View className="gap-2">
        <Stepper label={title} value={minutes} valueText={valueText} range={ISHRAQ_WAIT_RANGE} onChange={setMinutes} />
        <Text weight="semibold">{t('settings.ishraqWait.effect', { time: formatDayTime(day, 'ishraq') })}</Text>
        <Text tone="muted">{t('settings.ishraqWait.help')}</Text>
      </View>
    </SheetRow>
  );
}
