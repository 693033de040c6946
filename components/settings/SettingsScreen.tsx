import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SoundPicker } from '@/components/alarm-editor/SoundPicker';
import { GpsButton } from '@/components/pickers/GpsButton';
import { GpsFailureNotice } from '@/components/pickers/GpsFailureNotice';
import { PlaceSheet } from '@/components/pickers/PlaceSheet';
import { StackScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { Pane, SplitPanes } from '@/components/shell/SplitPanes';
import { LinkCard } from '@/components/ui/LinkCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { getSettingsSound } from '@/lib/domain/alarms/sound';
import { THEMES } from '@/lib/domain/settings/settings';
import { LANGUAGES } from '@/lib/domain/text/language';
import { useAlarmContext } from '@/lib/hooks/use-alarms';
import { useSetting } from '@/lib/hooks/use-store';
import { useTimetable } from '@/lib/hooks/use-timetable';

import { CalculationSettings } from './CalculationSettings';
import { HijriSettings } from './HijriSettings';

function LocationSettings() {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const { place } = useTimetable();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Section title={t('settings.location')}>
      <LinkCard
        icon="location-outline"
        title={place.name[language]}
        description={place.region[language]}
        onPress={() => setIsPickerOpen(true)}
      />
      <GpsButton variant="secondary" />
      <GpsFailureNotice isDismissible />
      {isPickerOpen && <PlaceSheet onClose={() => setIsPickerOpen(false)} />}
    </Section>
  );
}

function SoundSettings() {
  const { t } = useTranslation();
  const [, setSound] = useSetting('alarmSound');
  const sound = getSettingsSound(useAlarmContext());
  return (
    <Section title={t('navigation.alarms')}>
      <ListGroup>
        <SheetRow icon="volume-high-outline" title={t('settings.alarmSound')} value={t(`alarms.sounds.${sound}`)}>
          <Text tone="muted">{t('settings.alarmSoundHelp')}</Text>
          <SoundPicker value={sound} onChange={setSound} />
        </SheetRow>
      </ListGroup>
    </Section>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const [theme, setTheme] = useSetting('theme');
  return (
    <StackScreen title={t('navigation.settings')}>
      <ScrollContent maxWidth="wide">
        <SplitPanes>
          <Pane>
            <LocationSettings />
            <CalculationSettings />
          </Pane>
          <Pane>
            <HijriSettings />
            <SoundSettings />
            <Section title={t('settings.language')}>
              <SegmentedControl
                label={t('settings.language')}
                options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
                value={language}
                onChange={setLanguage}
              />
            </Section>
            <Section title={t('settings.theme.title')}>
              <SegmentedControl
                label={t('settings.theme.title')}
                options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
                value={theme}
                onChange={setTheme}
              />
            </Section>
          </Pane>
        </SplitPanes>
      </ScrollContent>
    </StackScreen>
  );
}
