import { useTranslation } from 'react-i18next';

import { getDahwaKubra } from '@/lib/domain/duha/dahwa-kubra';
import { hasDuhaWindow } from '@/lib/domain/duha/morning';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import { getPeriods, type Period } from '@/lib/domain/prayer/timeline';
import { useFormatter } from '@/lib/hooks/use-formatter';

export function useDuhaText(day: DayTimes) {
  const { t } = useTranslation();
  const { getEventName, formatPeriod, formatTime, markApproximate } = useFormatter();
  const { forbiddenSunrise, ishraq, chasht, forbiddenZawal } = getPeriods(day);
  const dahwaKubra = getDahwaKubra(day);
  const dahwaKubraTime = markApproximate(formatTime(dahwaKubra.at), dahwaKubra.isApproximate);

  const describePrayer = (period: Period) => `${getEventName(period.kind)}: ${formatPeriod(period)}`;
  const describeForbidden = (period: Period) => `${t('duha.noPrayer')}: ${formatPeriod(period)}`;
  const prayerLines = hasDuhaWindow(day) ? [ishraq, chasht].map(describePrayer) : [t('duha.noWindow')];

  return {
    dahwaKubraTime,
    /** The morning's times, one per line, for sharing and for screen readers. */
    timeLines: [
      describeForbidden(forbiddenSunrise),
      ...prayerLines,
      `${t('duha.dahwaKubra')}: ${dahwaKubraTime}`,
      describeForbidden(forbiddenZawal),
    ],
  };
}
