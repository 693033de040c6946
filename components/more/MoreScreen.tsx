import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LanguageButton } from '@/components/shell/LanguageButton';
import { TabScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { Pane, SplitPanes } from '@/components/shell/SplitPanes';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/TileGrid';
import { Touchable } from '@/components/ui/Touchable';

const TILE_LINKS = [
  { screen: 'duha', icon: 'sunny-outline' },
  { screen: 'calendar', icon: 'calendar-outline' },
  { screen: 'qibla', icon: 'compass-outline' },
  { screen: 'tasbih', icon: 'sync-circle-outline' },
  { screen: 'learn', icon: 'school-outline' },
  { screen: 'bookmarks', icon: 'bookmark-outline' },
] as const;

const ROW_LINKS = [
  { screen: 'alarms', icon: 'alarm-outline' },
  { screen: 'settings', icon: 'settings-outline' },
  { screen: 'about', icon: 'information-circle-outline' },
] as const;

function LinkTile({ screen, icon }: (typeof TILE_LINKS)[number]) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      onPress={() => router.navigate(`/${screen}`)}
      className="grow items-center rounded-2xl border border-line bg-card px-1 py-3"
    >
      <IconBadge icon={icon} iconSize={24} className="mb-1.5 h-11 w-11" />
      <Text variant="large" weight="semibold" className="text-center">
        {t(`navigation.${screen}`)}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {t(`more.${screen}`)}
      </Text>
    </Touchable>
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('navigation.more')} actions={<LanguageButton />}>
      <ScrollContent maxWidth="wide">
        <SplitPanes>
          <Pane>
            <Section title={t('more.tools')}>
              <TileGrid>
                {TILE_LINKS.map((link) => (
                  <LinkTile key={link.screen} {...link} />
                ))}
              </TileGrid>
            </Section>
          </Pane>
          <Pane>
            <Section title={t('more.app')}>
              <ListGroup>
                {ROW_LINKS.map(({ screen, icon }) => (
                  <ListRow
                    key={screen}
                    icon={icon}
                    title={t(`navigation.${screen}`)}
                    description={t(`more.${screen}`)}
                    onPress={() => router.navigate(`/${screen}`)}
                  />
                ))}
              </ListGroup>
            </Section>
          </Pane>
        </SplitPanes>
      </ScrollContent>
    </TabScreen>
  );
}
