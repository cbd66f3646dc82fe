import type { Payments } from '@inbox/server/providers/payments';

export interface LocalPaymentService {
  origin: string;
  payments: Payments;
  stop: () => Promise<void>;
}

export function startPaymentService({
  publicHost,
  port,
}: {
  host: string;
  publicHost: string;
  port: number;
}): Promise<LocalPaymentService> {
  return Promise.resolve({
    origin: `http://${publicHost}:${port}`,
    payments: {},
    stop: () => Promise.resolve(),
  });
}
