import { api } from '../../data';

/** Returns "@" and the domain of free addresses, or "" until it has loaded. */
export function useDomainSuffix(): string {
  const { data: onboarding } = api.useGetOnboardingQuery({});
  return onboarding ? `@${onboarding.mailDomain}` : '';
}
