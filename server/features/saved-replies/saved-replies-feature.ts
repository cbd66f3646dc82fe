import type { Feature } from '../../platform/feature';

export function createSavedRepliesFeature(): Feature {
  return {};
}
