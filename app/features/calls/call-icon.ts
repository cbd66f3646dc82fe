import type { Item } from '@inbox/core/models/item';
import type { ColorName, IconName } from '../../ui';

export function getCallIcon(item: Item): { name: IconName; color: ColorName } {
  if (item.kind === 'voicemail') return { name: 'recording-outline', color: 'danger' };
  if (item.direction === 'out') return { name: 'arrow-up-outline', color: 'secondaryText' };
  return item.status === 'missed'
    ? { name: 'call', color: 'danger' }
    : { name: 'arrow-down-outline', color: 'secondaryText' };
}
