import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DUHA_PHASE_APPEARANCES } from '@/components/times/duha-phases';
import { TimeZonePill } from '@/components/times/TimeZonePill';
import { Countdown } from '@/components/ui/Countdown';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type DuhaPhase, getDuhaState } from '@/lib/domain/duha/duha-state';
import { hasDuhaWindow, usesFallbackLatitude } from '@/lib/domain/duha/morning';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useTimetable } from '@/lib/hooks/use-timetable';

const MORNING_DUAS_LINK = { href: '/duas/masnun?group=morning-evening', labelKey: 'duha.morningDuas' } as const;
const GUIDE_LINK = { href: '/learn/duha', labelKey: 'duha.howToPray' } as const;

function HeroLink({ phase }: { phase: DuhaPhase }) {
  const { t } = useTranslation();
  const { href, labelKey } = phase === 'waiting' || phase === 'sunrise' ? MORNING_DUAS_LINK : GUIDE_LINK;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(href)}
      className="flex-row items-center gap-2 border-t border-hero-line py-2.5"
    >
      <Icon name="book-outline" size={18} tone="on-hero-accent" />
      <Text weight="semibold" tone="on-hero-accent" className="flex-1">
        {t(labelKey)}
      </Text>
      <Icon name="chevron-forward" size={18} tone="on-hero-accent" />
    </Touchable>
  );
}

export function DuhaHero() {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const now = useCurrentMinute();
  const { phase, date, countdownTarget } = getDuhaState(timetable, now);
  const { icon, tone } = DUHA_PHASE_APPEARANCES[phase];
  const day = timetable.getDay(date);

  return (
    <HeroCard testID="duha-hero" tone={tone} className="gap-2 pb-0.5 pt-4">
      <View>
        <View className="flex-row items-center gap-2">
          <LiveText
            role="heading"
            aria-level={2}

            variant="heading"
            weight="bold"
            tone="on-hero"
            className="flex-1"
          >
            {t(`times.duha.${phase}.title`)}
          </LiveText>
          <Icon name={icon} size={24} tone="on-hero-accent" />
        </View>
        <Text tone="on-hero-muted">{t(hasDuhaWindow(day) ? `duha.hints.${phase}` : 'duha.hints.noWindow')}</Text>
      </View>
      <View className="items-center pt-1">
        <Text weight="semibold" tone="on-hero-accent" className="text-center">
          {t(`times.duha.${phase}.countdown`)}
        </Text>
        <Countdown isFixedSize target={countdownTarget} variant="clock" tone="on-hero" className="-mb-2 -mt-1" />
        {usesFallbackLatitude(day) && <Pill tone="on-hero" label={t('common.approximate')} />}
      </View>
      <TimeZonePill className="self-center" />
      <HeroLink phase={phase} />
    </HeroCard>
  );
}
