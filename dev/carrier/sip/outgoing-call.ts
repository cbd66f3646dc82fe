import type { Response } from 'sip';
import { createDeferred } from '../create-deferred';
import type { Dialog, SipEndReason } from './dialog';
import { createDialogRequestHandler } from './dialog-requests';
import type { SipCall } from './sip-call';
import { isProvisional, isSuccess, SIP_STATUS } from './sip-status';

const END_REASONS_BY_STATUS: Record<number, SipEndReason> = {
  [SIP_STATUS['Busy Here']]: 'busy',
  [SIP_STATUS['Busy Everywhere']]: 'busy',
  [SIP_STATUS.Decline]: 'busy',
  [SIP_STATUS['Request Timeout']]: 'no_answer',
  [SIP_STATUS['Temporarily Unavailable']]: 'no_answer',
};

/** Sends the dialog's first INVITE. */
export function placeSipCall(dialog: Dialog): SipCall {
  const provisionalResponse = createDeferred();
  const answered = createDeferred();
  let isAnswered = false;

  function handleSuccess(response: Response): void {
    // The callee retransmits its 2xx until it gets an ACK, so each copy is acknowledged.
    dialog.sendAck(response);
    if (isAnswered) return;
    isAnswered = true;
    // An ended dialog means that the answer crossed the CANCEL.
    if (dialog.hasEnded()) dialog.sendRequest('BYE');
    else if (dialog.applyRemoteSdp(response.content)) answered.resolve();
    else dialog.endWithBye('failed');
  }

  const invite = dialog.sendRequest('INVITE', dialog.createOffer(), (response) => {
    if (isProvisional(response.status)) provisionalResponse.resolve();
    else if (isSuccess(response.status)) handleSuccess(response);
    else dialog.end(END_REASONS_BY_STATUS[response.status] ?? 'failed');
  });

  function sendCancel(): void {
    const { via, cseq } = invite.headers;
    dialog.sendRequest('CANCEL', { headers: { via, cseq: { seq: cseq.seq, method: 'CANCEL' } } });
  }

  return {
    media: dialog.media,
    answered: answered.promise,
    ended: dialog.ended,
    handleRequest: createDialogRequestHandler(dialog),
    hangUp() {
      if (isAnswered) {
        dialog.endWithBye('hung_up');
      } else if (!dialog.hasEnded()) {
        dialog.end('hung_up');
        // A CANCEL must wait for a provisional response (RFC 3261, section 9.1).
        void provisionalResponse.promise.then(sendCancel);
      }
    },
  };
}
