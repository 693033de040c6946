import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { StackScreen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** Each route exports this as its `ErrorBoundary`, so that a render error leaves navigation and alarms working. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.appName')}>
      <ScrollContent>
        <EmptyState icon="alert-circle-outline" title={t('errors.crashTitle')} message={t('errors.crashMessage')}>
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
