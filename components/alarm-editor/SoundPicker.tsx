import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { RadioRow } from '@/components/ui/RadioRow';
import { ALARM_SOUNDS, type AlarmSound } from '@/lib/domain/settings/settings';
import { useServices } from '@/lib/hooks/use-services';

interface SoundPickerProps {
  value: AlarmSound;
  onChange: (sound: AlarmSound) => void;
}

export function SoundPicker({ value, onChange }: SoundPickerProps) {
  const { t } = useTranslation();
  const { soundPlayer } = useServices();
  const [previewSound, setPreviewSound] = useState<AlarmSound>('silent');

  useEffect(() => {
    if (previewSound === 'silent') return;
    return soundPlayer.playSound(previewSound, () => setPreviewSound('silent'));
  }, [previewSound, soundPlayer]);

  return (
    <ListGroup>
      {ALARM_SOUNDS.map((sound) => {
        const name = t(`alarms.sounds.${sound}`);
        const isAvailable = sound !== 'adhan' || soundPlayer.hasAdhan;
        const hasPreview = isAvailable && sound !== 'silent';
        const isPlaying = sound === previewSound;
        return (
          <View key={sound} className="justify-center">
            <RadioRow
              title={name}
              description={isAvailable ? undefined : t('alarms.adhanUnavailable')}
              disabled={!isAvailable}
              isSelected={sound === value}
              onPress={() => onChange(sound)}
            />
            {hasPreview && (
              <IconButton
                icon={isPlaying ? 'stop-circle-outline' : 'volume-high-outline'}
                tone="brand"
                label={t(isPlaying ? 'alarms.stopPreview' : 'alarms.preview', { sound: name })}
                onPress={() => setPreviewSound(isPlaying ? 'silent' : sound)}
                className="absolute right-14"
              />
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}
