import type { CallControl } from '@inbox/server/providers/call-control';

export function createFakeCallControl(): CallControl {
  return {
    onCallEvent: () => undefined,
    placeCall: ({ callId }) => Promise.resolve({ ticket: callId }),
    admit: ({ callId }) => Promise.resolve({ ticket: callId }),
    sendToVoicemail: () => Promise.resolve(),
    hangUp: () => Promise.resolve(),
  };
}
