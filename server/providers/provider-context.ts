import type { Logger } from 'pino';
import type { Lane } from '../platform/socket/lane';

export interface ProviderContext {
  /** The lane named after the provider: "telephony", "push", "transcription" or "payments". */
  lane: Lane;
  logger: Logger;
}

export interface Closable {
  close?: () => Promise<void> | void;
}

export type ProviderFactory<Provider extends Closable> = (
  context: ProviderContext,
) => Promise<Provider> | Provider;
