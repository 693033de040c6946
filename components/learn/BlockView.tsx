import { ReaderNote } from '@/components/reader/ReaderNote';
import { ReaderText } from '@/components/reader/ReaderText';
import type { ArticleBlock } from '@/lib/domain/articles/block';
import type { Language } from '@/lib/domain/text/language';

import { BulletList, StepList } from './ItemLists';
import { LinkBlock } from './LinkBlock';
import { DuaBlock, NarrationBlock, VerseBlock } from './QuotationBlocks';
import { TableBlock } from './TableBlock';

export function BlockView({ block, bodyLanguage }: { block: ArticleBlock; bodyLanguage: Language }) {
  switch (block.kind) {
    case 'paragraph':
      return <ReaderText>{block.text}</ReaderText>;
    case 'note':
      return <ReaderNote text={block.text} />;
    case 'steps':
      return <StepList items={block.items} language={bodyLanguage} />;
    case 'bullets':
      return <BulletList items={block.items} />;
    case 'table':
      return <TableBlock titles={block.columns} rows={block.rows} />;
    case 'narration':
      return <NarrationBlock text={block.text} sources={block.sources} />;
    case 'dua':
      return <DuaBlock dua={block.dua} />;
    case 'verse':
      return <VerseBlock range={block.range} verses={block.verses} />;
    case 'link':
      return <LinkBlock target={block.target} />;
  }
}
