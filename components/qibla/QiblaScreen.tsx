import { useTranslation } from 'react-i18next';

import { PlaceChip } from '@/components/pickers/PlaceChip';
import { PortraitLock } from '@/components/shell/PortraitLock';
import { StackScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { Pane, SplitPanes } from '@/components/shell/SplitPanes';
import { Notice } from '@/components/ui/Notice';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/TileGrid';
import { roundBearing } from '@/lib/domain/qibla/degrees';
import { getQibla, type Qibla } from '@/lib/domain/qibla/qibla';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable } from '@/lib/hooks/use-timetable';

import { QiblaCompass } from './QiblaCompass';
import { StaticHero } from './StaticHero';
import { SunGuide } from './SunGuide';

const DISTANCE_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

function QiblaTiles({ bearing, distanceKm }: Qibla) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <TileGrid>
      <StatTile
        testID="qibla-bearing"
        icon="compass-outline"
        label={t('qibla.bearing')}
        value={t('qibla.degrees', { degrees: roundBearing(bearing) })}
      />
      <StatTile
        testID="qibla-distance"
        icon="earth-outline"
        label={t('qibla.distance')}
        value={t('qibla.kilometers', { distance: formatNumber(DISTANCE_FORMAT.format(distanceKm)) })}
      />
    </TileGrid>
  );
}

export function QiblaScreen() {
  const { t } = useTranslation();
  const { place } = useTimetable();
  const qibla = getQibla(place);

  return (
    <StackScreen title={t('navigation.qibla')} actions={<PlaceChip />}>
      {/* The sensors report the heading of the device's top edge, which is the top of the screen only in portrait. */}
      <PortraitLock />
      {qibla.isAtKaaba ? (
        <ScrollContent>
          <StaticHero explanation={t('qibla.atKaabaMessage')}>
            <Text variant="title" weight="bold" tone="on-hero" className="mt-2 text-center">
              {t('qibla.atKaabaTitle')}
            </Text>
          </StaticHero>
        </ScrollContent>
      ) : (
        <ScrollContent maxWidth="wide">
          <SplitPanes>
            <Pane>
              <QiblaCompass coordinates={place} bearing={qibla.bearing} />
              {qibla.isApproximate && <Notice severity="warning" message={t('qibla.approximate')} />}
            </Pane>
            <Pane>
              <QiblaTiles {...qibla} />
              <SunGuide />
            </Pane>
          </SplitPanes>
        </ScrollContent>
      )}
    </StackScreen>
  );
}
