import type { Feature } from '../../platform/feature';

export function createBlockingFeature(): Feature {
  return {};
}
