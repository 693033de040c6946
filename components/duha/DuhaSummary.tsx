import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { LinkCard } from '@/components/ui/LinkCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/lib/hooks/use-store';

const TOPICS = [
  { topic: 'when', icon: 'time-outline' },
  { topic: 'how', icon: 'list-outline' },
  { topic: 'why', icon: 'heart-outline' },
] as const;

export function DuhaSummary() {
  const { t } = useTranslation();
  const [minutes] = useSetting('ishraqWaitMin');
  return (
    <Section title={t('duha.summary.title')}>
      <Card className="gap-3">
        {TOPICS.map(({ topic, icon }) => (
          <View key={topic} accessible className="flex-row gap-3">
            <IconBadge icon={icon} className="h-9 w-9" />
            <View className="flex-1">
              <Text variant="large" weight="semibold">
                {t(`duha.summary.${topic}.title`)}
              </Text>
              <Text tone="muted">{t(`duha.summary.${topic}.text`, { minutes })}</Text>
            </View>
          </View>
        ))}
      </Card>
      <LinkCard
        isFeatured
        role="link"
        icon="book-outline"
        title={t('duha.guide.title')}
        description={t('duha.guide.description')}
        onPress={() => router.push('/learn/duha')}
      />
    </Section>
  );
}
