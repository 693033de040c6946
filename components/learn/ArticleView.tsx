import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReaderHero } from '@/components/reader/ReaderHero';
import { ReaderText } from '@/components/reader/ReaderText';
import { SourceList } from '@/components/reader/SourceList';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Article } from '@/lib/domain/articles/article';
import { selectBody } from '@/lib/domain/articles/body';
import { localizeDigits, padToTwoDigits } from '@/lib/domain/text/digits';
import { useSetting } from '@/lib/hooks/use-store';

import { BlockView } from './BlockView';
import { BulletList } from './ItemLists';
import { SECTION_ICONS } from './section-icons';

interface ArticleViewProps {
  article: Article;
  /** Reports each section's vertical offset within the parent view. */
  onSectionLayout: (index: number, offset: number) => void;
}

export function ArticleView({ article, onSectionLayout }: ArticleViewProps) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const body = selectBody(article, language);
  return (
    <>
      <ReaderHero
        icon={SECTION_ICONS[article.sectionId]}
        label={t(`learn.sections.${article.sectionId}.title`)}
        title={article.title[language]}
        description={article.summary[language]}
      />
      {body.language !== language && <Notice icon="language-outline" message={t('learn.banglaOnly')} />}
      <Card className="gap-1">
        <Text role="heading" aria-level={3} weight="bold" tone="brand">
          {t('learn.answer')}
        </Text>
        <ReaderText weight="semibold">{body.answer}</ReaderText>
      </Card>
      {body.sections.map(({ heading, blocks }, index) => (
        <Card key={index} className="gap-4" onLayout={(event) => onSectionLayout(index, event.nativeEvent.layout.y)}>
          <View className="border-b border-line pb-2">
            <Text weight="bold" tone="brand">
              {localizeDigits(padToTwoDigits(index + 1), body.language)}
            </Text>
            <ReaderText role="heading" aria-level={3} variant="heading" weight="bold">
              {heading}
            </ReaderText>
          </View>
          {blocks.map((block, blockIndex) => (
            <BlockView key={blockIndex} block={block} bodyLanguage={body.language} />
          ))}
        </Card>
      ))}
      <Card className="gap-2 border-brand-line bg-brand-tint">
        <ReaderText role="heading" aria-level={3} variant="heading" weight="bold" tone="brand">
          {t('learn.keyPoints')}
        </ReaderText>
        <BulletList items={body.keyPoints} />
      </Card>
      <SourceList sources={article.sources} />
    </>
  );
}
