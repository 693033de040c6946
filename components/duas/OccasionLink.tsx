import { useTranslation } from 'react-i18next';

import { FeaturedLink } from '@/components/reader/FeaturedLink';
import type { IconName } from '@/components/ui/Icon';
import { type DuaOccasion, getDuaOccasion, OCCASION_GROUP_IDS } from '@/lib/domain/duas/occasion';
import { useTimelineState } from '@/lib/hooks/use-timetable';

const OCCASION_ICONS: Record<DuaOccasion, IconName> = {
  morning: 'sunny-outline',
  afterPrayer: 'time-outline',
  evening: 'partly-sunny-outline',
  bedtime: 'moon-outline',
};

/** Opens the Masnun duas for the current part of the day. */
export function OccasionLink() {
  const { t } = useTranslation();
  const occasion = getDuaOccasion(useTimelineState());
  return (
    <FeaturedLink
      icon={OCCASION_ICONS[occasion]}
      label={t('duas.forNow')}
      title={t(`duas.occasions.${occasion}.title`)}
      description={t(`duas.occasions.${occasion}.description`)}
      href={`/duas/masnun?group=${OCCASION_GROUP_IDS[occasion]}`}
    />
  );
}
