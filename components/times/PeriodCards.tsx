import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlarmBell } from '@/components/alarm-editor/AlarmBell';
import { AlarmTouchable } from '@/components/alarm-editor/AlarmTouchable';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type ForbiddenPeriod, isPeriodRunning, type Period, type VoluntaryPrayer } from '@/lib/domain/prayer/timeline';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { ForbiddenPeriodSheet } from './ForbiddenPeriodSheet';

const CARD_CLASSES = 'flex-row items-center gap-3 rounded-xl border px-4 py-2.5';

interface PeriodCardContentProps {
  period: Period;
  icon: IconName;
  tone: 'success' | 'danger';
  /** Shown beside the name while the period runs. */
  runningLabel: string | false;
  trailing: ReactNode;
}

function PeriodCardContent({ period, icon, tone, runningLabel, trailing }: PeriodCardContentProps) {
  const { t } = useTranslation();
  const { getEventName, formatPeriod } = useFormatter();
  return (
    <>
      <Icon name={icon} size={22} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="large" weight="semibold" className="shrink">
            {getEventName(period.kind)}
          </Text>
          {runningLabel && <Pill tone={tone} label={runningLabel} />}
        </View>
        <Text>{formatPeriod(period)}</Text>
        {period.kind === 'forbiddenSunset' && (
          <Text variant="caption" tone="muted">
            {t(runningLabel ? 'times.asrException' : 'times.asrExceptionLater')}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
}

/** Opens the prayer's alarm, with its explanation. */
export function VoluntaryPeriodCard({ period }: { period: Period<VoluntaryPrayer> }) {
  const { t } = useTranslation();
  const isRunning = isPeriodRunning(period, useCurrentMinute());
  return (
    <AlarmTouchable
      kind={period.kind}
      testID={`period-${period.kind}`}
      className={mergeClasses(CARD_CLASSES, 'bg-success-tint', isRunning ? 'border-success' : 'border-success-line')}
    >
      <PeriodCardContent
        period={period}
        icon="sparkles-outline"
        tone="success"
        runningLabel={isRunning && t('common.now')}
        trailing={<AlarmBell kind={period.kind} />}
      />
    </AlarmTouchable>
  );
}

/** Turns red while the period runs, and opens its explanation. */
export function ForbiddenPeriodCard({ period }: { period: Period<ForbiddenPeriod> }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRunning = isPeriodRunning(period, useCurrentMinute());
  return (
    <>
      <Touchable
        role="button"
        testID={`period-${period.kind}`}
        onPress={() => setIsSheetOpen(true)}
        className={mergeClasses(
          CARD_CLASSES,
          isRunning ? 'border-danger bg-danger-tint' : 'border-danger-line bg-card',
        )}
      >
        <PeriodCardContent
          period={period}
          icon="ban-outline"
          tone="danger"
          runningLabel={isRunning && t('times.forbiddenNow')}
          trailing={<Icon name="information-circle-outline" tone="control" />}
        />
      </Touchable>
      {isSheetOpen && <ForbiddenPeriodSheet period={period} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
