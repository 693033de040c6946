import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';

export function FastingBasisPill({ isOfficial }: { isOfficial: boolean }) {
  const { t } = useTranslation();
  return isOfficial ? <Pill tone="brand" label={t('times.official')} /> : <Pill label={t('times.computed')} />;
}
