import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Source } from '@/lib/domain/sources/source';
import { useSetting } from '@/lib/hooks/use-store';
import { formatSource } from '@/lib/i18n/sources';

import { ReaderText } from './ReaderText';

export function SourceList({ sources }: { sources: Source[] }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  return (
    <View className="gap-1.5 border-t border-line pt-3">
      <Text variant="caption" weight="bold" tone="brand">
        {t('reader.source')}
      </Text>
      {sources.map((source, index) => (
        <ReaderText key={index} variant="body" tone="muted">
          {formatSource(source, language)}
        </ReaderText>
      ))}
    </View>
  );
}
