import {
  createContext,
  use,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useHasCall } from '../calls/call-context';

interface Playback {
  activePlayerId: string | null;
  setActivePlayerId: Dispatch<SetStateAction<string | null>>;
}

const PlaybackContext = createContext<Playback | null>(null);

/** Lets one voicemail play at a time, and none during a call. */
export function PlaybackProvider({ children }: PropsWithChildren): ReactNode {
  const [activePlayerId, setActivePlayerId] = useState<string | null>(null);
  const hasCall = useHasCall();
  if (hasCall && activePlayerId !== null) setActivePlayerId(null);
  const playback = useMemo(() => ({ activePlayerId, setActivePlayerId }), [activePlayerId]);
  return <PlaybackContext value={playback}>{children}</PlaybackContext>;
}

export function usePlayback(): Playback {
  const playback = use(PlaybackContext);
  if (!playback) throw new Error('usePlayback requires a PlaybackProvider ancestor');
  return playback;
}
