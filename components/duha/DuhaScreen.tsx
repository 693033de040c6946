import { useTranslation } from 'react-i18next';

import { PlaceChip } from '@/components/pickers/PlaceChip';
import { StackScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { Pane, SplitPanes } from '@/components/shell/SplitPanes';
import { getDuhaState } from '@/lib/domain/duha/duha-state';
import { useClockSelector } from '@/lib/hooks/use-clock';
import { useTimetable } from '@/lib/hooks/use-timetable';

import { SunChartCard } from './chart/SunChartCard';
import { DuhaHero } from './DuhaHero';
import { DuhaReminders } from './DuhaReminders';
import { DuhaSummary } from './DuhaSummary';
import { DuhaTable } from './DuhaTable';
import { DuhaTimes } from './DuhaTimes';
import { HighLatitudeNotice } from './HighLatitudeNotice';
import { TimeExplanations } from './TimeExplanations';

export function DuhaScreen() {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const date = useClockSelector((now) => getDuhaState(timetable, now).date);
  const day = timetable.getDay(date);

  return (
    <StackScreen title={t('navigation.duha')} actions={<PlaceChip />}>
      <ScrollContent maxWidth="wide">
        <SplitPanes>
          <Pane>
            <DuhaHero />
            <SunChartCard day={day} />
            <HighLatitudeNotice day={day} />
          </Pane>
          <Pane>
            <DuhaTimes day={day} />
            <DuhaSummary />
          </Pane>
        </SplitPanes>
        <SplitPanes>
          <Pane>
            <DuhaReminders />
            <TimeExplanations day={day} />
          </Pane>
          <Pane>
            <DuhaTable firstDate={date} />
          </Pane>
        </SplitPanes>
      </ScrollContent>
    </StackScreen>
  );
}
