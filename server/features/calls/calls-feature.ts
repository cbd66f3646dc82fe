import type { Feature } from '../../platform/feature';

export function createCallsFeature(): Feature {
  return {};
}
