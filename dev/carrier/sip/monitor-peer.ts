import type { Dialog } from './dialog';
import { SIP_STATUS } from './sip-status';

const PROBES_PER_TIMEOUT = 3;
const DEAD_DIALOG_STATUSES = [SIP_STATUS['Request Timeout'], SIP_STATUS['Call Does Not Exist']];

/**
 * Ends an answered call whose peer has neither sent audio nor answered OPTIONS for `timeoutMs`.
 * Audio alone is not enough: a phone sends none on hold or with silence suppression.
 */
export function monitorPeer(dialog: Dialog, timeoutMs: number): void {
  const timeout = setTimeout(() => dialog.endWithBye('remote_hung_up'), timeoutMs);
  const probeTimer = setInterval(() => {
    dialog.sendRequest('OPTIONS', {}, ({ status }) => {
      if (!DEAD_DIALOG_STATUSES.includes(status)) timeout.refresh();
    });
  }, timeoutMs / PROBES_PER_TIMEOUT);

  dialog.media.events.on('frame', () => {
    timeout.refresh();
    probeTimer.refresh();
  });
  void dialog.ended.then(() => {
    clearTimeout(timeout);
    clearInterval(probeTimer);
  });
}
