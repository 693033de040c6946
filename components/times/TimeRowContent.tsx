import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export const TIME_ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-1.5';

interface TimeRowContentProps {
  icon: IconName;
  name: string;
  time: string;
  detail?: string;
  isRunning?: boolean;
}

/** The inside of a row styled with `TIME_ROW_CLASSES`. */
export function TimeRowContent({ icon, name, time, detail, isRunning }: TimeRowContentProps) {
  const { t } = useTranslation();
  return (
    <>
      <Icon name={icon} size={22} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="large" weight="semibold">
            {name}
          </Text>
          <Text testID="start-time" variant="large" weight="bold">
            {time}
          </Text>
        </View>
        {detail ? (
          <View className="flex-row flex-wrap gap-x-2">
            {isRunning && (
              <Text variant="caption" weight="bold" tone="brand">
                {t('times.running')}
              </Text>
            )}
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </View>
        ) : null}
      </View>
    </>
  );
}
