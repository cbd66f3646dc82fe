import type { Feature } from '../../platform/feature';

export function createAddressesFeature(): Feature {
  return {};
}
