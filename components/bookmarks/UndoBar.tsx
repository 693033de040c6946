import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentStyle } from '@/components/shell/use-content-style';
import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';

export function UndoBar({ onUndo }: { onUndo: () => void }) {
  const { t } = useTranslation();
  const { paddingHorizontal } = useContentStyle();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-brand-line bg-brand-tint"
      style={{ paddingHorizontal, paddingBottom: insets.bottom }}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1">
        <LiveText role="alert">{t('bookmarks.deleted')}</LiveText>
        <Button
          variant="link"
          icon="arrow-undo-outline"
          label={t('bookmarks.undo')}
          onPress={onUndo}
          className="px-0"
        />
      </View>
    </View>
  );
}
