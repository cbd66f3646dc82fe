import type { Business } from '@inbox/core/models/business';
import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { shareText } from '../../ui';

export function shareBusiness({ workspace, number, address }: Business): Promise<void> {
  return shareText(
    `Call or text ${workspace.name} at ${formatPhoneNumber(number)}, or email ${address}`,
  );
}
