import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onCancel }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const buttons = (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} className="grow" />
      <Button label={confirmLabel} onPress={onConfirm} className="grow" />
    </View>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={buttons}>
      <Text variant="large">{message}</Text>
    </Sheet>
  );
}
