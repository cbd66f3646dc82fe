import type { Request } from 'sip';
import type { Dialog } from './dialog';

export const ALLOW_HEADER = { allow: 'INVITE, ACK, CANCEL, BYE, OPTIONS' };

/** T1 in RFC 3261. */
const RETRANSMISSION_INTERVAL_MS = 500;

export type RequestHandler = (request: Request) => void;

/** Returns the handler for the requests of an answered call. It accepts every usable INVITE. */
export function createDialogRequestHandler(dialog: Dialog): RequestHandler {
  const { sendResponse } = dialog.endpoint;
  let retransmissionTimer: NodeJS.Timeout | undefined;
  void dialog.ended.then(() => clearInterval(retransmissionTimer));

  function acceptInvite(invite: Request): void {
    const offer = invite.content;
    if (offer && !dialog.applyRemoteSdp(offer)) {
      sendResponse(invite, 'Not Acceptable Here');
      return;
    }
    // An INVITE without SDP asks for an offer, and its ACK carries the answer.
    const { headers, content } = offer ? dialog.createAnswer(offer) : dialog.createOffer();
    const sendOk = (): void =>
      sendResponse(invite, 'OK', {
        headers: { ...headers, ...ALLOW_HEADER, to: dialog.local },
        content,
      });
    sendOk();
    // The transaction layer retransmits every final response except a 2xx to an INVITE.
    clearInterval(retransmissionTimer);
    retransmissionTimer = setInterval(sendOk, RETRANSMISSION_INTERVAL_MS);
  }

  return (request) => {
    switch (request.method) {
      case 'INVITE':
        acceptInvite(request);
        break;
      case 'ACK':
        clearInterval(retransmissionTimer);
        if (request.content && !dialog.applyRemoteSdp(request.content)) dialog.endWithBye('failed');
        break;
      case 'BYE':
        sendResponse(request, 'OK');
        dialog.end('remote_hung_up');
        break;
      case 'CANCEL':
      case 'OPTIONS':
        sendResponse(request, 'OK');
        break;
      default:
        sendResponse(request, 'Method Not Allowed', { headers: ALLOW_HEADER });
    }
  };
}
