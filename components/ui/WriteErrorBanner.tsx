import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { retryFailedWrites } from '@/lib/store/writes';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

/** Stays until the write succeeds and does not scroll, so its text has a fixed size like the header's. */
export function WriteErrorBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailedWrites = useAppSelector((state) => state.writes.failedKeys.length > 0);
  if (!hasFailedWrites) return null;

  return (
    <View className="flex-row items-center gap-2.5 border-b border-danger-line bg-danger-tint px-4 py-1.5">
      <Icon name="alert-circle-outline" tone="danger" />
      <LiveText isFixedSize role="alert" className="flex-1">
        {t('errors.writeFailed')}
      </LiveText>
      <IconButton isOutlined icon="refresh" label={t('common.retry')} onPress={() => dispatch(retryFailedWrites())} />
    </View>
  );
}
