import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { SOUND_ASSETS } from '@/assets/generated/sounds/assets';
import soundManifest from '@/assets/generated/sounds/manifest.json';
import type { SoundPlayer } from '@/lib/ports/sound-player';

import type { SoundFileNames } from './alarm-scheduler';

export const soundFileNames: SoundFileNames = Platform.OS === 'ios' ? soundManifest.ios : soundManifest.android;

export const soundPlayer: SoundPlayer = {
  hasAdhan: SOUND_ASSETS.adhan !== null,

  playSound(sound, onEnd) {
    const asset = SOUND_ASSETS[sound];
    if (asset === null) throw new Error(`Sound "${sound}" is not in this build. Check hasAdhan before playing it.`);

    const player = createAudioPlayer(asset);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish || status.error) endPlayback();
    });
    // A released native player throws on every call.
    let isReleased = false;

    function releasePlayer(): void {
      if (isReleased) return;
      isReleased = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    }

    function endPlayback(): void {
      if (isReleased) return;
      releasePlayer();
      onEnd();
    }

    async function startPlayback(): Promise<void> {
      // The iOS default is false, which would mute a preview that the user asked for.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      if (!isReleased) player.play();
    }

    startPlayback().catch(endPlayback);
    return releasePlayer;
  },
};
