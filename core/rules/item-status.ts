import type { ItemStatus } from '../models/item';

export type SendStatus = Extract<ItemStatus, 'queued' | 'sent' | 'failed' | 'delivered'>;

// A bounce can follow "sent", and a delivery receipt can follow a send that timed out.
const SEND_STATUS_ORDER: readonly SendStatus[] = ['queued', 'sent', 'failed', 'delivered'];

/** Returns the statuses from which an outbound item may advance to `status`. */
export function getPrecedingStatuses(status: SendStatus): SendStatus[] {
  return SEND_STATUS_ORDER.slice(0, SEND_STATUS_ORDER.indexOf(status));
}
