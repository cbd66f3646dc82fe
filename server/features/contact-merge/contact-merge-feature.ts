import type { Feature } from '../../platform/feature';

export function createContactMergeFeature(): Feature {
  return {};
}
