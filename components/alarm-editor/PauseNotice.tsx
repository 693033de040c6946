import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSetting } from '@/lib/hooks/use-store';
import { useToday } from '@/lib/hooks/use-timetable';

export function PauseNotice() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const [pausedUntil, setPausedUntil] = useSetting('alarmsPausedUntil');
  const now = useCurrentMinute();
  const today = useToday();
  if (pausedUntil === null || pausedUntil <= now) return null;

  return (
    <Notice
      severity="warning"
      icon="pause-circle-outline"
      message={t('alarms.pause.until', { time: formatRelativeTime(pausedUntil, today) })}
    >
      <Button label={t('alarms.pause.resume')} onPress={() => setPausedUntil(null)} />
    </Notice>
  );
}
