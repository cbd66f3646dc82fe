import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import type { ReactElement } from 'react';
import type { LineState } from '../line-messages';

const STATUS_NOTICES: Record<LineState['status'], { text: string; tone: string }> = {
  offline: { text: 'Connecting…', tone: 'warning' },
  invalid_number: { text: 'Enter a full phone number as yours to call', tone: 'warning' },
  idle: { text: 'Calls from the business ring here', tone: 'secondary' },
  calling: { text: 'Calling…', tone: 'info' },
  ringing: { text: 'Incoming call', tone: 'success' },
  connected: { text: 'Connected', tone: 'success' },
  recording: { text: 'Recording your voicemail', tone: 'danger' },
};

interface CallDisplayProps {
  state: LineState;
  name: string | undefined;
  number: string;
}

export function CallDisplay({ state, name, number }: CallDisplayProps): ReactElement {
  const { text, tone } = STATUS_NOTICES[state.status];
  return (
    <div className="call-display">
      <div className="call-summary">
        <p className="call-name">{name}</p>
        <p className="secondary">{formatPhoneNumber(number)}</p>
        <p className={`notice ${tone}`} role="status">
          {state.notice ?? text}
        </p>
        {state.receivedDigits && (
          <p className="secondary">
            Keys pressed: <strong className="digits">{state.receivedDigits}</strong>
          </p>
        )}
      </div>
      {state.spokenTexts.length > 0 && (
        <div className="thread" tabIndex={0}>
          <ol>
            {state.spokenTexts.map((spoken, index) => (
              <li key={index} className="bubble own" aria-busy={!spoken.isFinished}>
                {spoken.text}
                <small>{spoken.isFinished ? 'Said' : 'Speaking…'}</small>
              </li>
            ))}
          </ol>
        </div>
      )}
    </div>
  );
}
