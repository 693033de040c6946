import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookmarkButton } from '@/components/reader/BookmarkButton';
import { DuaView } from '@/components/reader/DuaView';
import { TextSizeButton } from '@/components/reader/TextSizeButton';
import { Card } from '@/components/ui/Card';
import { LinkCard } from '@/components/ui/LinkCard';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import type { Dua } from '@/lib/domain/duas/dua';
import { useServices } from '@/lib/hooks/use-services';
import { useSetting } from '@/lib/hooks/use-store';

const DUA_IDS = ['fasting-intention', 'iftar', 'iftar-laka-sumtu'];

function FastingDuaCard({ dua }: { dua: Dua }) {
  const [language] = useSetting('language');
  return (
    <Card testID={`dua-${dua.id}`} className="gap-3 pt-2">
      <View>
        <View className="-mr-2 flex-row items-center">
          <Text role="heading" aria-level={3} variant="large" weight="bold" className="flex-1">
            {dua.title[language]}
          </Text>
          <BookmarkButton type="dua" refId={dua.id} />
        </View>
        <Text tone="muted">{dua.usage[language]}</Text>
      </View>
      <DuaView dua={dua} />
    </Card>
  );
}

export function FastingDuasHeading() {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center bg-page py-1">
      <Text role="heading" aria-level={2} variant="large" weight="bold" className="flex-1">
        {t('fasting.duas')}
      </Text>
      <TextSizeButton />
    </View>
  );
}

export function FastingDuas() {
  const { t } = useTranslation();
  const { duas } = useServices();
  const query = useQuery({
    queryKey: ['fastingDuas'],
    queryFn: () => Promise.all(DUA_IDS.map((id) => duas.getDua(id))),
  });
  return (
    <View className="gap-3">
      <QueryView query={query}>
        {(results) => results.map((dua) => dua && <FastingDuaCard key={dua.id} dua={dua} />)}
      </QueryView>
      <LinkCard icon="heart-outline" title={t('fasting.allDuas')} onPress={() => router.navigate('/duas/fasting')} />
    </View>
  );
}
