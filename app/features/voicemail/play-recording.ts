import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioPlayer } from 'expo-audio';

const PROGRESS_INTERVAL_MS = 100;

const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  // The screen can lock before a long voicemail ends.
  shouldPlayInBackground: true,
};

interface PlaybackOptions {
  /** Called for each playback, because a signed link expires. */
  getUrl: () => Promise<string>;
  startSec: number;
  onProgress: (positionSec: number) => void;
  onFinish: () => void;
  onError: () => void;
}

/** Streams a recording from `startSec`, until the returned function is called. */
export function playRecording(options: PlaybackOptions): () => void {
  let player: AudioPlayer | undefined;
  let phase: 'loading' | 'seeking' | 'playing' | 'stopped' = 'loading';

  function reportError(): void {
    if (phase !== 'stopped') options.onError();
  }

  function startPlaying(): void {
    if (phase === 'stopped') return;
    phase = 'playing';
    player?.play();
  }

  function loadRecording(url: string): void {
    if (phase === 'stopped') return;
    // A call can stop the playback, and needs the audio session to stay active.
    player = createAudioPlayer(url, {
      updateInterval: PROGRESS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        reportError();
      } else if (phase === 'loading' && status.isLoaded) {
        phase = 'seeking';
        player?.seekTo(options.startSec).then(startPlaying, reportError);
      } else if (phase === 'playing') {
        if (status.didJustFinish) options.onFinish();
        else options.onProgress(status.currentTime);
      }
    });
  }

  setAudioModeAsync(AUDIO_MODE).then(options.getUrl).then(loadRecording).catch(reportError);

  return () => {
    phase = 'stopped';
    player?.pause();
    player?.release();
  };
}
