import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SheetRow } from '@/components/ui/SheetRow';
import { useServices } from '@/lib/hooks/use-services';

export function AlarmHelp() {
  const { t } = useTranslation();
  const { scheduler } = useServices();
  return (
    <SheetRow icon="help-circle-outline" title={t('alarms.help.title')} description={t('alarms.help.summary')}>
      <Notice icon="volume-mute-outline" message={t('alarms.help.muted')} />
      <Notice icon="battery-half-outline" message={t('alarms.help.battery')} />
      <Notice icon="refresh-outline" message={t('alarms.help.forceStop')} />
      <Button
        variant="secondary"
        label={t('alarms.problems.soundBlocked.action')}
        onPress={() => scheduler.openSystemSettings().catch(console.warn)}
      />
    </SheetRow>
  );
}
