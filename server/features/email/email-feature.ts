import type { Feature } from '../../platform/feature';

export function createEmailFeature(): Feature {
  return {};
}
