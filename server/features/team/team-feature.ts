import type { Feature } from '../../platform/feature';

export function createTeamFeature(): Feature {
  return {};
}
