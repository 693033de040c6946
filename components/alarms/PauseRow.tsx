import { useTranslation } from 'react-i18next';

import { PauseNotice } from '@/components/alarm-editor/PauseNotice';
import { Button } from '@/components/ui/Button';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/TileGrid';
import { DAY_MS, HOUR_MS } from '@/lib/domain/time/instant';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useSetting } from '@/lib/hooks/use-store';

const PAUSE_HOURS = [1, 3, 6, 12];
const PAUSE_DAYS = [1, 3, 7, 10];

export function PauseRow() {
  const { t } = useTranslation();
  const [, setPausedUntil] = useSetting('alarmsPausedUntil');
  const now = useCurrentMinute();
  const options = [
    ...PAUSE_HOURS.map((hours) => ({ label: t('format.hours', { hours }), durationMs: hours * HOUR_MS })),
    ...PAUSE_DAYS.map((count) => ({ label: t('alarms.pause.days', { count }), durationMs: count * DAY_MS })),
  ];
  return (
    <SheetRow icon="pause-circle-outline" title={t('alarms.pause.title')}>
      <Text tone="muted">{t('alarms.pause.description')}</Text>
      <PauseNotice />
      <TileGrid>
        {options.map(({ label, durationMs }) => (
          <Button key={durationMs} variant="secondary" label={label} onPress={() => setPausedUntil(now + durationMs)} />
        ))}
      </TileGrid>
    </SheetRow>
  );
}
