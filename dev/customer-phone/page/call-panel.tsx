import { useState, type ReactElement } from 'react';
import type { BusinessListing } from '../page-models';
import { CallDisplay } from './call-display';
import { SpeechForm } from './speech-form';
import { usePhoneLine } from './use-phone-line';

interface CallPanelProps {
  customerNumber: string;
  business: BusinessListing;
  /** Any of these may call the customer, whichever is selected. */
  businesses: BusinessListing[];
}

export function CallPanel({ customerNumber, business, businesses }: CallPanelProps): ReactElement {
  const { state, sendCommand, sendAudio } = usePhoneLine(customerNumber);
  const [isCallerIdWithheld, setIsCallerIdWithheld] = useState(false);
  const { status, remoteNumber = business.number } = state;
  const remoteName = businesses.find(({ number }) => number === remoteNumber)?.name;
  const isAnswered = status === 'connected' || status === 'recording';

  return (
    <section className="card panel" aria-label="Calls">
      <h2>Calls</h2>
      <CallDisplay state={state} name={remoteName} number={remoteNumber} />
      <div className="call-controls">
        {status === 'idle' && (
          <>
            <label className="checkbox">
              <input
                type="checkbox"
                checked={isCallerIdWithheld}
                onChange={(event) => setIsCallerIdWithheld(event.target.checked)}
              />
              Hide my number
            </label>
            <button
              onClick={() => sendCommand({ type: 'dial', to: business.number, isCallerIdWithheld })}
            >
              Call
            </button>
          </>
        )}
        {status === 'ringing' && (
          <div className="ring-actions">
            <button className="danger" onClick={() => sendCommand({ type: 'decline' })}>
              Decline
            </button>
            <button className="success" onClick={() => sendCommand({ type: 'answer' })}>
              Answer
            </button>
          </div>
        )}
        {isAnswered && (
          <SpeechForm
            onSpeak={(text) => sendCommand({ type: 'speak', text })}
            onMicrophoneFrame={sendAudio}
          />
        )}
        {(isAnswered || status === 'calling') && (
          <button className="danger" onClick={() => sendCommand({ type: 'hang_up' })}>
            Hang up
          </button>
        )}
      </div>
    </section>
  );
}
