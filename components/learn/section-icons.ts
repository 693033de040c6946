import type { IconName } from '@/components/ui/Icon';
import type { LearnSectionId } from '@/lib/domain/articles/article';

export const SECTION_ICONS: Record<LearnSectionId, IconName> = {
  rules: 'footsteps-outline',
  masail: 'library-outline',
  qa: 'chatbubbles-outline',
  sunnah: 'leaf-outline',
  mistakes: 'bulb-outline',
};
