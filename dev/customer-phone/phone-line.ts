import { decodePcmu, encodePcmu } from '../carrier/audio/codecs';
import { generateSsrc } from '../carrier/rtp/rtp-sender';
import type { SipEndReason } from '../carrier/sip/dialog';
import type { SoftphoneCall } from '../carrier/softphone/softphone-call';
import type { IncomingSoftphoneCall, Softphone } from '../carrier/softphone/start-softphone';
import { createLineState, type LineCommand, type LineState } from './line-messages';

const END_NOTICES: Record<SipEndReason, string> = {
  hung_up: 'Call ended',
  remote_hung_up: 'The business hung up',
  busy: 'The call was refused',
  no_answer: 'No answer',
  failed: 'The call failed',
};

interface LineListeners {
  onStateChange: (state: LineState) => void;
  onAudio: (samples: Int16Array) => void;
}

/** Operates a softphone for the page, one call at a time. */
export interface PhoneLine {
  executeCommand: (command: LineCommand) => Promise<void>;
  sendMicrophoneAudio: (samples: Int16Array) => void;
}

export function createPhoneLine(phone: Softphone, listeners: LineListeners): PhoneLine {
  const microphone = { ssrc: generateSsrc(), timestamp: 0 };
  let state = createLineState('idle');
  let call: (SoftphoneCall & Partial<IncomingSoftphoneCall>) | undefined;
  let speechQueue = Promise.resolve();

  function updateState(changes: Partial<LineState>): void {
    state = { ...state, notice: undefined, ...changes };
    listeners.onStateChange(state);
  }

  function trackCall(newCall: SoftphoneCall): void {
    call = newCall;
    speechQueue = Promise.resolve();
    call.media.events.on('frame', ({ payload }) => listeners.onAudio(decodePcmu(payload)));
    call.media.events.on('digit', (digit) =>
      updateState({ receivedDigits: state.receivedDigits + digit }),
    );
    void call.ended.then((reason) => {
      call = undefined;
      updateState({ ...createLineState('idle'), notice: END_NOTICES[reason] });
    });
    // Both waits reject when the call ends, which the handler above reports.
    trackProgress(call).catch(() => undefined);
  }

  async function trackProgress({ waitForAnswer, waitForBeep }: SoftphoneCall): Promise<void> {
    await waitForAnswer();
    updateState({ status: 'connected' });
    await waitForBeep();
    updateState({ status: 'recording' });
  }

  async function receiveCalls(): Promise<never> {
    for (;;) {
      const incomingCall = await phone.waitForCall();
      if (state.status === 'idle') {
        updateState(createLineState('ringing', incomingCall.from));
        trackCall(incomingCall);
      } else {
        incomingCall.rejectAsBusy();
      }
    }
  }

  async function queueSpeech(speakingCall: SoftphoneCall, text: string): Promise<void> {
    const index = state.spokenTexts.length;
    updateState({ spokenTexts: [...state.spokenTexts, { text, isFinished: false }] });
    speechQueue = speechQueue.then(() => speakingCall.speak(text));
    await speechQueue;
    if (call !== speakingCall) return;
    updateState({ spokenTexts: state.spokenTexts.with(index, { text, isFinished: true }) });
  }

  listeners.onStateChange(state);
  void receiveCalls();

  return {
    async executeCommand(command) {
      switch (command.type) {
        case 'dial':
          if (state.status !== 'idle') break;
          updateState(createLineState('calling', command.to));
          trackCall(await phone.dial(command.to, command));
          break;
        case 'answer':
          call?.answer?.();
          break;
        case 'decline':
          call?.rejectAsBusy?.();
          break;
        case 'hang_up':
          call?.hangUp();
          break;
        case 'speak':
          if (call) await queueSpeech(call, command.text);
      }
    },
    sendMicrophoneAudio(samples) {
      const isSpeaking = state.spokenTexts.some(({ isFinished }) => !isFinished);
      if (!isSpeaking) call?.media.sendFrame({ ...microphone, payload: encodePcmu(samples) });
      microphone.timestamp += samples.length;
    },
  };
}
