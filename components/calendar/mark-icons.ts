import type { IconName } from '@/components/ui/Icon';
import type { DayMark } from '@/lib/domain/calendar/day-marks';

export const MARK_ICONS: Record<DayMark, IconName> = {
  ashura: 'flag',
  mirajNight: 'sparkles',
  baratNight: 'sparkles',
  ramadan: 'moon',
  qadrNight: 'sparkles',
  eidAlFitr: 'star',
  eidOrThirtiethFast: 'star-half',
  eidAfterThirtiethFast: 'star-outline',
  arafah: 'flag',
  eidAlAdha: 'star',
  tashriq: 'star-outline',
  whiteDays: 'ellipse-outline',
};
