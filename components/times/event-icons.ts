import type { IconName } from '@/components/ui/Icon';

export const EVENT_ICONS = {
  fajr: 'cloudy-night-outline',
  sunrise: 'arrow-up-circle-outline',
  dhuhr: 'sunny-outline',
  asr: 'partly-sunny-outline',
  sunset: 'arrow-down-circle-outline',
  maghrib: 'arrow-down-circle-outline',
  isha: 'moon-outline',
} satisfies Record<string, IconName>;
