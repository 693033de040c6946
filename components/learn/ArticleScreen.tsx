import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';

import { BookmarkButton } from '@/components/reader/BookmarkButton';
import { ContentsButton } from '@/components/reader/ContentsButton';
import { PagerLinks, type PagerTarget } from '@/components/reader/PagerLinks';
import { TextSizeButton } from '@/components/reader/TextSizeButton';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { QueryView } from '@/components/ui/QueryView';
import type { ArticleSummary } from '@/lib/domain/articles/article';
import { selectBody } from '@/lib/domain/articles/body';
import { useSetting } from '@/lib/hooks/use-store';

import { ArticleView } from './ArticleView';
import { useArticlePage } from './use-articles';

export function ArticleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [language] = useSetting('language');
  const pageQuery = useArticlePage(id);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const sectionOffsetsRef = useRef<number[]>([]);
  if (pageQuery.data === null) return <NotFoundScreen />;

  function saveSectionOffset(index: number, offset: number): void {
    sectionOffsetsRef.current[index] = offset;
  }

  function scrollToSection(index: number): void {
    scrollViewRef.current?.scrollTo({ y: sectionOffsetsRef.current[index], animated: false });
  }

  function toPagerTarget(article: ArticleSummary): PagerTarget {
    return { title: article.title[language], href: `/learn/${article.id}` };
  }

  const actions = pageQuery.data && (
    <>
      <ContentsButton
        label={t('learn.contents')}
        headings={selectBody(pageQuery.data.article, language).sections.map(({ heading }) => heading)}
        onSelect={scrollToSection}
      />
      <TextSizeButton />
      <BookmarkButton type="article" refId={id} />
    </>
  );

  return (
    <StackScreen title={t('navigation.learn')} actions={actions}>
      <QueryView query={pageQuery}>
        {(page) =>
          page && (
            <ScrollContent ref={scrollViewRef}>
              <ArticleView article={page.article} onSectionLayout={saveSectionOffset} />
              <PagerLinks
                previous={page.previous && toPagerTarget(page.previous)}
                next={page.next && toPagerTarget(page.next)}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
