import type { IconName } from '@/components/ui/Icon';
import type { DuhaPhase } from '@/lib/domain/duha/duha-state';

interface PhaseAppearance {
  icon: IconName;
  /** Both a text tone and a `HeroCard` tone. */
  tone: 'brand' | 'success' | 'accent' | 'danger';
}

export const DUHA_PHASE_APPEARANCES: Record<DuhaPhase, PhaseAppearance> = {
  night: { icon: 'moon-outline', tone: 'brand' },
  waiting: { icon: 'hourglass-outline', tone: 'brand' },
  sunrise: { icon: 'ban-outline', tone: 'danger' },
  ishraq: { icon: 'partly-sunny', tone: 'success' },
  chasht: { icon: 'sunny', tone: 'success' },
  lastCall: { icon: 'timer-outline', tone: 'accent' },
  midday: { icon: 'ban-outline', tone: 'danger' },
  over: { icon: 'sunny-outline', tone: 'brand' },
};
