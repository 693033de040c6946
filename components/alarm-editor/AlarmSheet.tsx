import { useTranslation } from 'react-i18next';

import { SehriNotices } from '@/components/times/SehriNotices';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { Alarm, AlarmKind } from '@/lib/domain/alarms/alarm';
import { followsIftarInRamadan } from '@/lib/domain/alarms/occurrence';
import { getSelectedSound } from '@/lib/domain/alarms/sound';
import { useAlarmContext, useAlarmStatus, useNextOccurrence } from '@/lib/hooks/use-alarms';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { useToday } from '@/lib/hooks/use-timetable';
import { updateAlarm } from '@/lib/store/alarms/alarms';
import { setAlarmEnabled } from '@/lib/store/alarms/permissions';

import { DeliveryNotice } from './DeliveryNotice';
import { PauseNotice } from './PauseNotice';
import { SoundPicker } from './SoundPicker';
import { TimingPicker } from './TimingPicker';
import { WeekdayPicker } from './WeekdayPicker';

/** Every change is saved at once. */
export function AlarmSheet({ kind, onClose }: { kind: AlarmKind; onClose: () => void }) {
  const { t } = useTranslation();
  const { getEventName, formatRelativeTime } = useFormatter();
  const dispatch = useAppDispatch();
  const alarm = useAppSelector((state) => state.alarms[kind]);
  const context = useAlarmContext();
  const status = useAlarmStatus(kind);
  const occurrence = useNextOccurrence(kind);
  const today = useToday();

  const changeAlarm = (changes: Partial<Alarm>) => dispatch(updateAlarm(kind, changes));
  const time = formatRelativeTime(occurrence.at, today, kind);
  const statusTexts = {
    on: t('alarms.nextRing', { time }),
    off: t('alarms.wouldRing', { time }),
    notDelivering: t('alarms.state.notDelivering'),
  };
  const footer = (
    <>
      <Text testID="next-ring" weight="semibold" tone={status === 'on' ? 'brand' : 'muted'} className="text-center">
        {statusTexts[status]}
      </Text>
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={getEventName(kind)} onClose={onClose} footer={footer}>
      <ListGroup>
        <SwitchRow
          icon="alarm-outline"
          title={t('alarms.alarm')}
          description={`${getEventName(kind)}: ${formatRelativeTime(occurrence.eventAt, today, kind)}`}
          isOn={alarm.enabled}
          onChange={(enabled) => dispatch(setAlarmEnabled(kind, enabled))}
        />
      </ListGroup>
      <DeliveryNotice />
      <PauseNotice />
      {kind === 'sehri' && <SehriNotices day={context.timetable.getDay(occurrence.date)} />}
      {(kind === 'awwabin' || kind === 'tahajjud') && <Notice message={t(`times.explanations.${kind}`)} />}

      <Section title={t('alarms.timing')}>
        <TimingPicker alarm={alarm} onChange={changeAlarm} />
        {occurrence.isMovedIntoWindow && <Notice message={t('alarms.notes.movedIntoWindow', { time })} />}
        {occurrence.isAdhanReplaced && <Notice message={t('alarms.notes.adhanReplaced')} />}
        {alarm.clockMinute !== null && <Text tone="muted">{t('alarms.notes.clockTime')}</Text>}
        {followsIftarInRamadan(kind) && <Text tone="muted">{t('alarms.notes.ramadanMaghrib')}</Text>}
      </Section>

      <Section title={t('alarms.weekdays')}>
        <WeekdayPicker value={alarm.weekdays} onChange={(weekdays) => changeAlarm({ weekdays })} />
        {kind === 'tahajjud' && <Text tone="muted">{t('alarms.tahajjudWeekdays')}</Text>}
      </Section>

      <Section title={t('alarms.sound')}>
        <SoundPicker value={getSelectedSound(alarm, context)} onChange={(sound) => changeAlarm({ sound })} />
      </Section>
    </Sheet>
  );
}
