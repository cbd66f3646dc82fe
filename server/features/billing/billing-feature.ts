import type { Feature } from '../../platform/feature';

export function createBillingFeature(): Feature {
  return {};
}
