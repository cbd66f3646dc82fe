import type { SMTPServerOptions } from 'smtp-server';
import { getClientNetwork } from '../../../platform/client-network';
import { SmtpError } from './smtp-error';

/** Returns the smtp-server hooks that keep one client from taking every connection. */
export function createConnectionLimit(
  maxCountPerClient: number,
): Pick<SMTPServerOptions, 'onConnect' | 'onClose'> {
  const networksBySessionId = new Map<string, string>();

  return {
    onConnect(session, callback) {
      const network = getClientNetwork(session.remoteAddress);
      const openCount = [...networksBySessionId.values()].filter(
        (other) => other === network,
      ).length;
      if (openCount >= maxCountPerClient) {
        callback(
          new SmtpError(421, `More than ${maxCountPerClient} connections from your address`),
        );
        return;
      }
      networksBySessionId.set(session.id, network);
      callback();
    },
    onClose(session) {
      networksBySessionId.delete(session.id);
    },
  };
}
