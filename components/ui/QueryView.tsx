import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/lib/theme/theme-context';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a database read's loading state, its error state with a retry, or its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const colors = useColors();

  if (query.isPending) {
    return (
      <View testID="loading" className="items-center gap-3 py-12">
        <ActivityIndicator aria-hidden size="large" color={colors.brand} />
        <Text tone="muted">{t('common.loading')}</Text>
      </View>
    );
  }
  if (query.isError) {
    return (
      <EmptyState icon="alert-circle-outline" title={t('errors.readTitle')} message={t('errors.readMessage')}>
        <Button label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return children(query.data);
}
