import { useEffect, useState, type ReactElement } from 'react';
import { MAX_SPOKEN_TEXT_LENGTH } from '../line-messages';
import { openMicrophone, type Samples } from './page-audio';

interface SpeechFormProps {
  onSpeak: (text: string) => void;
  onMicrophoneFrame: (samples: Samples) => void;
}

/** The two ways to talk during a call. Unmounting it releases the microphone. */
export function SpeechForm({ onSpeak, onMicrophoneFrame }: SpeechFormProps): ReactElement {
  const [text, setText] = useState('');
  const [microphone, setMicrophone] = useState<'off' | 'on' | 'failed'>('off');

  useEffect(() => {
    if (microphone !== 'on') return;
    const opening = openMicrophone(onMicrophoneFrame).catch(() => setMicrophone('failed'));
    return () => void opening.then((release) => release?.());
  }, [microphone, onMicrophoneFrame]);

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        onSpeak(text);
        setText('');
      }}
    >
      <label className="checkbox">
        <input
          type="checkbox"
          checked={microphone === 'on'}
          onChange={(event) => setMicrophone(event.target.checked ? 'on' : 'off')}
        />
        Talk through my microphone
      </label>
      {microphone === 'failed' && (
        <p className="error" role="alert">
          The microphone isn’t available. Allow it for this page, or type what to say.
        </p>
      )}
      <div className="form-actions">
        <input
          aria-label="Words to say"
          placeholder="Words to say"
          autoComplete="off"
          required
          maxLength={MAX_SPOKEN_TEXT_LENGTH}
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <button>Say</button>
      </div>
    </form>
  );
}
