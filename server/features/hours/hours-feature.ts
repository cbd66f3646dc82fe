import type { Feature } from '../../platform/feature';

export function createHoursFeature(): Feature {
  return {};
}
