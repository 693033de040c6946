import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Coordinates } from '@/lib/domain/place/place';
import { getCardinalOffset } from '@/lib/domain/qibla/cardinal';
import { roundBearing } from '@/lib/domain/qibla/degrees';

import { CompassHero } from './CompassHero';
import { StaticHero } from './StaticHero';
import { useCompass } from './use-compass';

function StaticBearing({ bearing }: { bearing: number }) {
  const { t } = useTranslation();
  const { nearest, toward, degrees } = getCardinalOffset(bearing);
  const offset = { degrees, nearest: t(`qibla.directions.${nearest}`), toward: t(`qibla.directions.${toward}`) };
  return (
    <StaticHero explanation={t('qibla.noCompass')}>
      <Text isFixedSize variant="clock" weight="bold" tone="on-hero">
        {t('qibla.degrees', { degrees: roundBearing(bearing) })}
      </Text>
      <Text variant="heading" weight="bold" tone="on-hero-accent" className="text-center">
        {t(degrees === 0 ? 'qibla.cardinalExact' : 'qibla.cardinalOffset', offset)}
      </Text>
    </StaticHero>
  );
}

/** The live dial, or the bearing as text on a device without a magnetometer. */
export function QiblaCompass({ coordinates, bearing }: { coordinates: Coordinates; bearing: number }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { status, sensorHeading } = useCompass(coordinates);
  if (status === 'unavailable') return <StaticBearing bearing={bearing} />;

  // Tablets can ignore the screen's portrait lock.
  const isLandscape = width > height;
  return (
    <>
      {isLandscape && <Notice icon="phone-portrait-outline" message={t('qibla.usePortrait')} />}
      <CompassHero bearing={bearing} sensorHeading={sensorHeading} />
      {status === 'needsCalibration' && (
        <Notice severity="warning" icon="infinite-outline" message={t('qibla.calibrate')} />
      )}
    </>
  );
}
