import { formatPlanDate } from '@inbox/core/rules/plans';
import type { ReactNode } from 'react';
import { describeCharge } from '../../features/billing/charges';
import { formatPrice } from '../../features/billing/quotes';
import type { ChargeRow } from '../../platform/db/tables/billing';

interface BillingHistoryProps {
  charges: ChargeRow[];
  timeZone: string;
}

export function BillingHistory({ charges, timeZone }: BillingHistoryProps): ReactNode {
  return (
    <section className="stack">
      <h2>Billing history</h2>
      <ul className="card">
        {charges.length === 0 && <li className="secondary">You haven’t been charged yet.</li>}
        {charges.map((charge) => (
          <li key={charge.id} className="row">
            <div>
              <p>{describeCharge(charge)}</p>
              <p className="secondary small">{formatPlanDate(charge.createdAt, timeZone)}</p>
            </div>
            <div className="amount">
              <strong>{formatPrice(charge.amountCents)}</strong>
              {charge.status === 'paid' ? (
                <span className="badge success">Paid</span>
              ) : (
                <span className="badge danger">Declined</span>
              )}
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
