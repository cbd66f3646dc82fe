export interface CallAudio {
  setMuted: (isMuted: boolean) => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  sendDigits: (digits: string) => void;
  leave: () => void;
}

export interface JoinOptions {
  /** Called at most once, if the audio connection ends without a call to `leave`. */
  onDisconnect: () => void;
}

export interface Calling {
  /** Resolves once audio is connected. The caller has already obtained microphone permission. */
  join: (ticket: string, options: JoinOptions) => Promise<CallAudio>;
}
