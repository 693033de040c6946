import type { IconName } from '@/components/ui/Icon';
import type { DuaCategoryId } from '@/lib/domain/duas/category';

export const CATEGORY_ICONS: Record<DuaCategoryId, IconName> = {
  daily: 'sunny-outline',
  masnun: 'leaf-outline',
  hisn: 'library-outline',
  rabbana: 'book-outline',
  ruqyah: 'shield-checkmark-outline',
  fasting: 'moon-outline',
};
