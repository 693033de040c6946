import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QuranLink } from '@/components/reader/QuranLink';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LinkedScreen, LinkTarget } from '@/lib/domain/articles/block';
import { useSetting } from '@/lib/hooks/use-store';

const TAB_PATHS: Partial<Record<LinkedScreen, string>> = {
  home: '/',
  fasting: '/fasting',
  quran: '/quran',
  duas: '/duas',
};

/** A tab is reached by dismissing the stack, because pushing it would mount a second tab navigator. */
function openScreen(screen: LinkedScreen): void {
  const tabPath = TAB_PATHS[screen];
  if (tabPath) router.dismissTo(tabPath);
  else router.navigate(`/${screen}`);
}

function InlineLink({ icon, title, onPress }: { icon: IconName; title: string; onPress: () => void }) {
  return (
    <Touchable
      role="link"
      onPress={onPress}
      className="flex-row items-center gap-2 rounded-lg border border-line bg-inset py-2 pl-2.5 pr-1.5"
    >
      <Icon name={icon} size={18} />
      <Text weight="semibold" tone="brand" className="flex-1">
        {title}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

export function LinkBlock({ target }: { target: LinkTarget }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  switch (target.kind) {
    case 'dua':
      return (
        <InlineLink
          icon="heart-outline"
          title={target.title[language]}
          onPress={() => router.navigate(`/dua/${target.id}`)}
        />
      );
    case 'article':
      return (
        <InlineLink
          icon="document-text-outline"
          title={target.title[language]}
          onPress={() => router.push(`/learn/${target.id}`)}
        />
      );
    case 'screen':
      return (
        <InlineLink
          icon="open-outline"
          title={t('learn.openScreen', { screen: t(`navigation.${target.screen}`) })}
          onPress={() => openScreen(target.screen)}
        />
      );
    case 'verse':
      return <QuranLink range={target.range} />;
  }
}
