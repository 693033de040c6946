import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/shell/Logo';
import { StackScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { Pane, SplitPanes } from '@/components/shell/SplitPanes';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/hooks/use-formatter';
import packageManifest from '@/package.json';

import { TopicList } from './TopicList';
import { LIMIT_TOPICS, PRIVACY_TOPICS, SOURCE_TOPICS, TIME_TOPICS } from './topics';

function AboutHero() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center gap-3">
        <Logo size={56} />
        <View>
          <Text variant="figure" weight="bold" tone="on-hero">
            {t('common.appName')}
          </Text>
          <Text weight="semibold" tone="on-hero-accent">
            {t('about.version', { version: formatNumber(packageManifest.version) })}
          </Text>
        </View>
      </View>
      <Text tone="on-hero-muted">{t('about.tagline')}</Text>
    </HeroCard>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('navigation.about')}>
      <ScrollContent maxWidth="wide">
        <SplitPanes>
          <Pane>
            <AboutHero />
            <Notice message={t('about.authorship')} />
            <Section title={t('about.sections.times')}>
              <TopicList topics={TIME_TOPICS} />
              <Button
                variant="secondary"
                label={t('about.whyTimesDiffer')}
                onPress={() => router.navigate('/learn/app-and-mosque-times')}
              />
            </Section>
            <Section title={t('about.sections.privacy')}>
              <TopicList topics={PRIVACY_TOPICS} />
            </Section>
            <Section title={t('about.sections.limits')}>
              <TopicList topics={LIMIT_TOPICS} />
            </Section>
          </Pane>
          <Pane>
            <Section title={t('about.sections.sources')}>
              <TopicList topics={SOURCE_TOPICS} />
            </Section>
          </Pane>
        </SplitPanes>
      </ScrollContent>
    </StackScreen>
  );
}
