import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getSunReferences, type SunReference } from '@/lib/domain/qibla/sun-references';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

import { TurnDiagram } from './TurnDiagram';

function SunReferenceRow({ kind, turnAngle }: SunReference) {
  const { t } = useTranslation();
  const side = turnAngle > 0 ? 'right' : 'left';
  return (
    <View accessible testID={`sun-reference-${kind}`} className="flex-row items-center gap-3 p-3">
      <TurnDiagram turnAngle={turnAngle} />
      <View className="flex-1">
        <Text tone="muted">{t(`qibla.sun.${kind}`)}</Text>
        <Text variant="large" weight="bold">
          {turnAngle === 0 ? t('qibla.sun.ahead') : t(`qibla.sun.${side}`, { degrees: Math.abs(turnAngle) })}
        </Text>
      </View>
    </View>
  );
}

/** Finds the qibla without a compass, and lets a user check a doubtful one. */
export function SunGuide() {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const today = useToday();
  const now = useCurrentMinute();
  const references = getSunReferences(timetable.place, timetable.getDay(today), now);
  if (references.length === 0) return null;

  return (
    <Section title={t('qibla.sun.title')}>
      <ListGroup>
        {references.map((reference) => (
          <SunReferenceRow key={reference.kind} {...reference} />
        ))}
      </ListGroup>
      <Text tone="muted">{t('qibla.sun.hint')}</Text>
    </Section>
  );
}
