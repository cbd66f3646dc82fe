import { createApiClient, type ApiClient } from './api-client';

export interface BusinessDetails {
  email: string;
  password: string;
  name: string;
  localPart: string;
  timeZone: string;
  number: string;
}

export interface OnboardedBusiness extends BusinessDetails {
  token: string;
  address: string;
  /** Signed in as the owner. */
  api: ApiClient;
}

export async function onboardBusiness(
  origin: string,
  details: BusinessDetails,
): Promise<OnboardedBusiness> {
  const { email, password, name, localPart, timeZone, number } = details;
  const { token } = await createApiClient(origin).signUp({ email, password });
  const api = createApiClient(origin, token);
  await api.reserveNumber({ e164: number });
  const { address } = await api.createWorkspace({ name, localPart, timeZone });
  return { ...details, token, address, api };
}
