import { useTranslation } from 'react-i18next';

import { AlarmRow } from '@/components/alarm-editor/AlarmRow';
import { DeliveryNotice } from '@/components/alarm-editor/DeliveryNotice';
import { PauseNotice } from '@/components/alarm-editor/PauseNotice';
import { PlaceChip } from '@/components/pickers/PlaceChip';
import { StackScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { Pane, SplitPanes } from '@/components/shell/SplitPanes';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { PRAYERS } from '@/lib/domain/prayer/day-times';
import { useAppSelector } from '@/lib/hooks/use-store';

import { AlarmHelp } from './AlarmHelp';
import { NextAlarmHero } from './NextAlarmHero';
import { PauseRow } from './PauseRow';
import { TestAlarmRow } from './TestAlarmRow';

const ALARM_GROUPS = [
  { titleKey: 'alarms.groups.prayers', kinds: PRAYERS },
  { titleKey: 'times.sehriAndIftar', kinds: ['sehri', 'iftar'] },
  { titleKey: 'times.voluntaryPrayers', kinds: ['ishraq', 'chasht', 'duhaEnd', 'awwabin', 'tahajjud'] },
] as const;

export function AlarmsScreen() {
  const { t } = useTranslation();
  const isDoNotDisturbOn = useAppSelector((state) => state.delivery.permissions?.isDoNotDisturbOn);
  return (
    <StackScreen title={t('navigation.alarms')} actions={<PlaceChip />}>
      <ScrollContent maxWidth="wide">
        <SplitPanes>
          <Pane>
            <DeliveryNotice />
            <PauseNotice />
            {isDoNotDisturbOn && <Notice severity="warning" message={t('alarms.doNotDisturb')} />}
            <NextAlarmHero />
            <ListGroup>
              <TestAlarmRow />
              <PauseRow />
              <AlarmHelp />
            </ListGroup>
          </Pane>
          <Pane>
            {ALARM_GROUPS.map(({ titleKey, kinds }) => (
              <Section key={titleKey} title={t(titleKey)}>
                <ListGroup>
                  {kinds.map((kind) => (
                    <AlarmRow key={kind} kind={kind} />
                  ))}
                </ListGroup>
              </Section>
            ))}
          </Pane>
        </SplitPanes>
      </ScrollContent>
    </StackScreen>
  );
}
