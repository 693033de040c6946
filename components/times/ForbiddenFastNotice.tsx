import { Notice } from '@/components/ui/Notice';
import { getForbiddenFast } from '@/lib/domain/fasting/forbidden-fasts';
import type { CivilDate } from '@/lib/domain/time/civil-date';
import { useCalendarFormatter } from '@/lib/hooks/use-calendar-formatter';
import { useTimetable } from '@/lib/hooks/use-timetable';

/** Renders nothing unless fasting is, or may be, forbidden on `date`. */
export function ForbiddenFastNotice({ date }: { date: CivilDate }) {
  const { describeForbiddenFast } = useCalendarFormatter();
  const forbiddenFast = getForbiddenFast(useTimetable(), date);
  if (!forbiddenFast) return null;

  return (
    <Notice
      testID="forbidden-fast"
      severity={forbiddenFast.isConditional ? 'warning' : 'error'}
      icon={forbiddenFast.isConditional ? 'moon-outline' : 'ban-outline'}
      message={describeForbiddenFast(forbiddenFast)}
    />
  );
}
