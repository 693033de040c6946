import type { DayTimes } from '@/lib/domain/prayer/day-times';

import { EventTiles } from './EventTiles';
import { SehriNotices } from './SehriNotices';

export function FastingTiles({ day }: { day: DayTimes }) {
  return (
    <>
      <EventTiles day={day} kinds={['sehri', 'iftar']} />
      <SehriNotices day={day} />
    </>
  );
}
