import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookmarkButton } from '@/components/reader/BookmarkButton';
import { DuaView } from '@/components/reader/DuaView';
import { PagerLinks, type PagerTarget } from '@/components/reader/PagerLinks';
import { QuranLink } from '@/components/reader/QuranLink';
import { ReaderHero } from '@/components/reader/ReaderHero';
import { TasbihLink } from '@/components/reader/TasbihLink';
import { TextSizeButton } from '@/components/reader/TextSizeButton';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import type { DuaPart } from '@/lib/domain/duas/dua';
import type { DuaListEntry, DuaOrigin } from '@/lib/domain/duas/dua-list';
import { useShare } from '@/lib/hooks/use-share';
import { useSetting } from '@/lib/hooks/use-store';
import { formatDuaText } from '@/lib/i18n/dua-text';

import { CATEGORY_ICONS } from './category-icons';
import { getDuaHref } from './dua-href';
import { type DuaPage, useDuaPage } from './use-dua-page';

function DuaReader({ dua, categoryId, previous, next }: DuaPage) {
  const { t } = useTranslation();
  const [language] = useSetting('language');

  function toPagerTarget(entry: DuaListEntry): PagerTarget {
    return { title: entry.dua.title[language], href: getDuaHref(entry) };
  }

  function renderPartLinks(part: DuaPart) {
    return (
      <>
        <TasbihLink dua={dua} part={part} />
        {part.quranRange && <QuranLink range={part.quranRange} />}
      </>
    );
  }

  return (
    <ScrollContent>
      <ReaderHero
        icon={CATEGORY_ICONS[categoryId]}
        label={t(`duas.categories.${categoryId}.title`)}
        title={dua.title[language]}
        description={dua.usage[language]}
      />
      <Card>
        <DuaView dua={dua} renderPartAction={renderPartLinks} />
      </Card>
      <PagerLinks previous={previous && toPagerTarget(previous)} next={next && toPagerTarget(next)} />
    </ScrollContent>
  );
}

export function DuaScreen() {
  const { t } = useTranslation();
  const { id, category, group, search } = useLocalSearchParams<{ id: string } & DuaOrigin>();
  const [language] = useSetting('language');
  const shareText = useShare();
  const pageQuery = useDuaPage(id, { category, group, search });
  if (pageQuery.data === null) return <NotFoundScreen />;

  const dua = pageQuery.data?.dua;
  const actions = dua && (
    <>
      <IconButton
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => shareText(formatDuaText(dua, language))}
      />
      <TextSizeButton />
      <BookmarkButton type="dua" refId={dua.id} />
    </>
  );

  return (
    <StackScreen title={t('duas.dua')} actions={actions}>
      <QueryView query={pageQuery}>{(page) => page && <DuaReader {...page} />}</QueryView>
    </StackScreen>
  );
}
