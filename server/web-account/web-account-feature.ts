import type { Feature } from '../platform/feature';

export function createWebAccountFeature(): Feature {
  return {};
}
