import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LANGUAGES } from '@/lib/domain/text/language';
import { i18n } from '@/lib/i18n/i18n';
import { NewerDatabaseError } from '@/lib/ports/storage-errors';

import { AppTheme } from './AppTheme';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** In both languages, because the language setting is in the database that did not open. */
export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps) {
  const kind = error instanceof NewerDatabaseError ? 'newerDatabase' : 'startup';
  const translators = LANGUAGES.map((language) => i18n.getFixedT(language));
  return (
    <AppTheme theme="system">
      <ScrollView contentContainerClassName="grow justify-center px-4 py-10">
        <EmptyState
          icon="alert-circle-outline"
          title={translators.map((t) => t(`errors.${kind}Title`)).join('\n')}
          message={translators.map((t) => t(`errors.${kind}Message`)).join('\n\n')}
        >
          <Button label={translators.map((t) => t('common.retry')).join(' · ')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </AppTheme>
  );
}
