import type { Closable } from './provider-context';

export type Payments = Closable;
