import type { Feature } from '../../platform/feature';

export function createContactsFeature(): Feature {
  return {};
}
