import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { retryFailedWrites } from '@/lib/store/writes';

import { Button } from './Button';
import { Notice } from './Notice';

export function WriteErrorBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailedWrites = useAppSelector((state) => state.writes.failedKeys.length > 0);
  if (!hasFailedWrites) return null;

  return (
    <Notice severity="error" message={t('errors.writeFailed')} className="rounded-none border-x-0 border-t-0 px-4">
      <Button variant="secondary" label={t('common.retry')} onPress={() => dispatch(retryFailedWrites())} />
    </Notice>
  );
}
