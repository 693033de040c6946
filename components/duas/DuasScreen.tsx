import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BookmarksLink } from '@/components/reader/BookmarksLink';
import { CollectionTile } from '@/components/reader/CollectionTile';
import { SearchableContent } from '@/components/reader/SearchableContent';
import { TabScreen } from '@/components/shell/Screen';
import { QueryView } from '@/components/ui/QueryView';
import { TileGrid } from '@/components/ui/TileGrid';
import type { DuaCategorySummary } from '@/lib/domain/duas/category';
import { useServices } from '@/lib/hooks/use-services';

import { CATEGORY_ICONS } from './category-icons';
import { DuaCard } from './DuaCard';
import { OccasionLink } from './OccasionLink';

function CategoryTiles({ categories }: { categories: DuaCategorySummary[] }) {
  const { t } = useTranslation();
  return (
    <TileGrid>
      {categories.map(({ id, duaCount }) => (
        <CollectionTile
          key={id}
          icon={CATEGORY_ICONS[id]}
          title={t(`duas.categories.${id}.title`)}
          description={t(`duas.categories.${id}.description`)}
          countLabel={t('duas.duaCount', { count: duaCount })}
          href={`/duas/${id}`}
        />
      ))}
    </TileGrid>
  );
}

export function DuasScreen() {
  const { t } = useTranslation();
  const { duas } = useServices();
  const categoriesQuery = useQuery({ queryKey: ['duas', 'categories'], queryFn: () => duas.listCategories() });
  return (
    <TabScreen title={t('navigation.duas')} actions={<BookmarksLink />}>
      <SearchableContent
        label={t('duas.search')}
        noResultsMessage={t('duas.noResultsMessage')}
        queryName="duaSearch"
        search={(query) => duas.search(query)}
        renderResult={(dua, query) => <DuaCard entry={{ dua, origin: { search: query } }} />}
      >
        <OccasionLink />
        <QueryView query={categoriesQuery}>{(categories) => <CategoryTiles categories={categories} />}</QueryView>
      </SearchableContent>
    </TabScreen>
  );
}
