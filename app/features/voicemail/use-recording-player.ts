import { useEffect, useId, useState } from 'react';
import { useGetFileLink } from '../../data';
import { playRecording } from './play-recording';
import { usePlayback } from './playback-context';

interface RecordingPlayer {
  isPlaying: boolean;
  hasFailed: boolean;
  positionSec: number;
  togglePlaying: () => void;
  /** Playback is suspended between these two, so that progress does not move the thumb. */
  startScrubbing: () => void;
  finishScrubbing: (positionSec: number) => void;
}

/** Holds a native player only while it plays, so a long timeline of voicemails costs nothing. */
export function useRecordingPlayer(recordingUrl: string): RecordingPlayer {
  const playerId = useId();
  const getFileLink = useGetFileLink();
  const { activePlayerId, setActivePlayerId } = usePlayback();
  const [positionSec, setPositionSec] = useState(0);
  const [startSec, setStartSec] = useState(0);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isPlaying = activePlayerId === playerId;

  useEffect(() => {
    if (!isPlaying || isScrubbing) return;
    return playRecording({
      getUrl: () => getFileLink(recordingUrl),
      startSec,
      onProgress: setPositionSec,
      onFinish() {
        setActivePlayerId(null);
        setPositionSec(0);
      },
      onError() {
        setActivePlayerId(null);
        setHasFailed(true);
      },
    });
  }, [getFileLink, isPlaying, isScrubbing, recordingUrl, setActivePlayerId, startSec]);

  return {
    isPlaying,
    hasFailed,
    positionSec,
    togglePlaying() {
      setHasFailed(false);
      setStartSec(positionSec);
      setActivePlayerId(isPlaying ? null : playerId);
    },
    startScrubbing: () => setIsScrubbing(true),
    finishScrubbing(newPositionSec) {
      setIsScrubbing(false);
      setPositionSec(newPositionSec);
      setStartSec(newPositionSec);
    },
  };
}
