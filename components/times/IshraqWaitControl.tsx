import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { ISHRAQ_WAIT_RANGE } from '@/lib/domain/settings/settings';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSetting } from '@/lib/hooks/use-store';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

/** The stepper for the wait after sunrise, with its effect on today. */
export function IshraqWaitControl() {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatter();
  const [minutes, setMinutes] = useSetting('ishraqWaitMin');
  const day = useTimetable().getDay(useToday());
  return (
    <View className="gap-2">
      <Stepper
        label={t('settings.ishraqWait.title')}
        value={minutes}
        valueText={t('format.minutes', { minutes })}
        range={ISHRAQ_WAIT_RANGE}
        onChange={setMinutes}
      />
      <Text weight="semibold">{t('settings.ishraqWait.effect', { time: formatDayTime(day, 'ishraq') })}</Text>
      <Text tone="muted">{t('settings.ishraqWait.help')}</Text>
    </View>
  );
}
