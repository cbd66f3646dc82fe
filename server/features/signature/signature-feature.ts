import type { Feature } from '../../platform/feature';

export function createSignatureFeature(): Feature {
  return {};
}
