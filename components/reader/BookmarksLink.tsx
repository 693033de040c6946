import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function BookmarksLink() {
  const { t } = useTranslation();
  return (
    <IconButton
      isOutlined
      icon="bookmarks-outline"
      tone="brand"
      label={t('navigation.bookmarks')}
      onPress={() => router.navigate('/bookmarks')}
    />
  );
}
