import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import { useAlarmStatus } from '@/lib/hooks/use-alarms';

const STATUS_ICONS = {
  on: { name: 'notifications', tone: 'brand' },
  off: { name: 'notifications-off-outline', tone: 'control' },
  notDelivering: { name: 'warning', tone: 'accent' },
} as const;

export function AlarmBell({ kind }: { kind: AlarmKind }) {
  const { t } = useTranslation();
  const status = useAlarmStatus(kind);
  return (
    <View role="img" aria-label={t(`alarms.state.${status}`)}>
      <Icon {...STATUS_ICONS[status]} />
    </View>
  );
}
