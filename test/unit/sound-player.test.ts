import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { soundPlayer } from '@/lib/adapters/sound-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@/assets/generated/sounds/assets', () => ({ SOUND_ASSETS: { beep: 1, adhan: null } }));

function playBeep() {
  const events = new EventEmitter();
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(eventName: string, listener: () => void) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(player);
  const onEnd = jest.fn();
  const stopSound = soundPlayer.playSound('beep', onEnd);
  return { player, onEnd, stopSound, emitStatus: (status: object) => events.emit('playbackStatusUpdate', status) };
}

beforeEach(() => jest.resetAllMocks());

test('plays in silent mode', async () => {
  const { player } = playBeep();
  await flushPromises();
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(player.play).toHaveBeenCalledTimes(1);
});

test.each([{ didJustFinish: true }, { error: 'Playback error' }])('ends playback on status %j', (status) => {
  const { player, onEnd, emitStatus } = playBeep();
  emitStatus(status);
  expect(player.release).toHaveBeenCalledTimes(1);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('ends playback when the audio mode cannot be set', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Audio is unavailable'));
  const { onEnd } = playBeep();
  await flushPromises();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('does not start a sound that was stopped immediately', async () => {
  const { player, stopSound } = playBeep();
  stopSound();
  await flushPromises();
  expect(player.play).not.toHaveBeenCalled();
});

test('releases the player once when stopped after the end', () => {
  const { player, stopSound, emitStatus } = playBeep();
  emitStatus({ didJustFinish: true });
  stopSound();
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('throws instead of substituting another sound for a missing adhan', () => {
  expect(() => soundPlayer.playSound('adhan', jest.fn())).toThrow('not in this build');
});
