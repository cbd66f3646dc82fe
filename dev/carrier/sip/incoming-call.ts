import type { Request } from 'sip';
import { createDeferred } from '../create-deferred';
import type { Dialog, SipEndReason } from './dialog';
import { createDialogRequestHandler } from './dialog-requests';
import type { SipCall } from './sip-call';
import type { ReasonPhrase } from './sip-status';

export interface IncomingSipCall extends SipCall {
  /** A no-op unless the call is ringing. */
  answer: () => void;
  /** A no-op unless the call is ringing. */
  reject: (reasonPhrase: ReasonPhrase) => void;
}

/** Responds to `invite` with 180 Ringing. */
export function receiveSipCall(dialog: Dialog, invite: Request): IncomingSipCall {
  const { sendResponse } = dialog.endpoint;
  const handleDialogRequest = createDialogRequestHandler(dialog);
  const answered = createDeferred();
  let isRinging = true;

  function reject(reasonPhrase: ReasonPhrase, endReason: SipEndReason = 'hung_up'): void {
    if (!isRinging) return;
    isRinging = false;
    sendResponse(invite, reasonPhrase, { headers: { to: dialog.local } });
    dialog.end(endReason);
  }

  sendResponse(invite, 'Ringing', { headers: { to: dialog.local } });

  return {
    media: dialog.media,
    answered: answered.promise,
    ended: dialog.ended,
    reject,
    answer() {
      if (!isRinging) return;
      isRinging = false;
      handleDialogRequest(invite);
      answered.resolve();
    },
    hangUp() {
      if (isRinging) reject('Decline');
      else dialog.endWithBye('hung_up');
    },
    handleRequest(request) {
      if (!isRinging) {
        handleDialogRequest(request);
      } else if (['CANCEL', 'BYE'].includes(request.method)) {
        sendResponse(request, 'OK', { headers: { to: dialog.local } });
        reject('Request Terminated', 'remote_hung_up');
      } else if (request.method !== 'ACK') {
        sendResponse(request, 'Temporarily Unavailable');
      }
    },
  };
}
