import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { StackScreen } from './Screen';
import { ScrollContent } from './ScrollContent';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.appName')}>
      <ScrollContent>
        <EmptyState icon="compass-outline" title={t('errors.notFoundTitle')} message={t('errors.notFoundMessage')}>
          <Button label={t('errors.goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
