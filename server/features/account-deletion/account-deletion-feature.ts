import type { Feature } from '../../platform/feature';

export function createAccountDeletionFeature(): Feature {
  return {};
}
