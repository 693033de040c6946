import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { mergeClasses } from '@/lib/theme/merge-classes';

export interface PagerTarget {
  title: string;
  href: Href;
}

function PagerLink({ direction, target }: { direction: 'previous' | 'next'; target: PagerTarget }) {
  const { t } = useTranslation();
  const isNext = direction === 'next';
  return (
    <Touchable
      role="link"
      onPress={() => router.replace(target.href)}
      className={mergeClasses(
        'max-w-full grow items-center gap-2 rounded-xl border border-line bg-card p-3',
        isNext ? 'flex-row-reverse' : 'flex-row',
      )}
    >
      <Icon name={isNext ? 'chevron-forward' : 'chevron-back'} />
      <View className={isNext ? 'shrink items-end' : 'shrink'}>
        <Text variant="caption" tone="muted">
          {t(`reader.${direction}`)}
        </Text>
        <Text weight="semibold" className={isNext ? 'text-right' : 'text-left'}>
          {target.title}
        </Text>
      </View>
    </Touchable>
  );
}

/** The previous and next cards at the end of a reader. They replace the screen, so Back still leads to the list. */
export function PagerLinks({ previous, next }: { previous?: PagerTarget; next?: PagerTarget }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {previous && <PagerLink direction="previous" target={previous} />}
      {next && <PagerLink direction="next" target={next} />}
    </View>
  );
}
