import type { Payments } from './payments';
import type { ProviderFactory } from './provider-context';
import type { Push } from './push';
import type { Telephony } from './telephony';
import type { Transcription } from './transcription';

export interface Providers {
  telephony: Telephony;
  transcription: Transcription;
  push: Push;
  payments: Payments;
}

export type ProviderFactories = { [Name in keyof Providers]: ProviderFactory<Providers[Name]> };
