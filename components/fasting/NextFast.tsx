import { View } from 'react-native';

import { FastingBasisPill } from '@/components/times/FastingBasisPill';
import { FastingTiles } from '@/components/times/FastingTiles';
import { IftarNotice } from '@/components/times/IftarNotice';
import { Card } from '@/components/ui/Card';
import { useTimelineState, useTimetable } from '@/lib/hooks/use-timetable';

import { FastingHero } from './FastingHero';

/** The running fast, or tomorrow's after iftar, with both of its alarms. */
export function NextFast() {
  const { nextFastingEvent } = useTimelineState();
  const day = useTimetable().getDay(nextFastingEvent.date);
  return (
    <View testID="next-fast" className="gap-3">
      <IftarNotice />
      <FastingHero event={nextFastingEvent} />
      <Card className="gap-2 p-3">
        <FastingTiles day={day} />
        <View className="items-center">
          <FastingBasisPill isOfficial={day.isOfficial} />
        </View>
      </Card>
    </View>
  );
}
