import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DoneSheet } from '@/components/ui/DoneSheet';
import { Text } from '@/components/ui/Text';
import type { ForbiddenPeriod, Period } from '@/lib/domain/prayer/timeline';
import { MINUTE_MS } from '@/lib/domain/time/instant';
import { useFormatter } from '@/lib/hooks/use-formatter';

interface ForbiddenPeriodSheetProps {
  period: Period<ForbiddenPeriod>;
  onClose: () => void;
}

export function ForbiddenPeriodSheet({ period, onClose }: ForbiddenPeriodSheetProps) {
  const { t } = useTranslation();
  const { getEventName, formatPeriod } = useFormatter();
  const minutes = (period.end - period.start) / MINUTE_MS;
  return (
    <DoneSheet title={t('times.forbiddenTimes')} onClose={onClose}>
      <View className="rounded-xl border border-danger-line bg-danger-tint p-3">
        <Text variant="heading" weight="bold" tone="danger">
          {getEventName(period.kind)}
        </Text>
        <Text variant="large">{formatPeriod(period)}</Text>
      </View>
      <Text variant="prose">{t(`times.explanations.${period.kind}`, { minutes })}</Text>
    </DoneSheet>
  );
}
