import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import { createRingtoneUri, RING_CYCLE_MS } from './create-ringtone-uri';

const VIBRATION_MS = 1000;

// Android alternates waits and vibrations. iOS takes only waits, between vibrations of fixed length.
const VIBRATION_PATTERN =
  Platform.OS === 'android'
    ? [0, VIBRATION_MS, RING_CYCLE_MS - VIBRATION_MS]
    : [0, RING_CYCLE_MS / 2];

/** Rings and vibrates until the returned function is called. */
export function startRinger(): () => void {
  void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'doNotMix' });
  // Stopping a player would otherwise deactivate the audio session that the answered call needs.
  const player = createAudioPlayer(createRingtoneUri(), { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  Vibration.vibrate(VIBRATION_PATTERN, true);

  return () => {
    Vibration.cancel();
    player.pause();
    player.release();
  };
}
