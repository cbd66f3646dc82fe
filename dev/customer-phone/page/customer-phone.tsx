import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { useState, type ReactElement } from 'react';
import type { BusinessListing } from '../page-models';
import { CallPanel } from './call-panel';
import { EmailPanel } from './email-panel';
import { usePolledList } from './requests';
import { TextPanel } from './text-panel';

interface IdentityFieldProps {
  label: string;
  type: 'tel' | 'email';
  value: string;
  onChange: (value: string) => void;
}

function IdentityField({ label, type, value, onChange }: IdentityFieldProps): ReactElement {
  return (
    <label>
      {label}
      <input type={type} value={value} onChange={(event) => onChange(event.target.value)} />
    </label>
  );
}

export function CustomerPhone(): ReactElement {
  const businesses = usePolledList<BusinessListing>('/businesses');
  const [businessNumber, setBusinessNumber] = useState('');
  const [customerNumber, setCustomerNumber] = useState('(415) 555-0123');
  const [customerEmail, setCustomerEmail] = useState('customer@example.com');
  const business = businesses.find(({ number }) => number === businessNumber) ?? businesses[0];

  return (
    <main className="customer-phone">
      <header>
        <h1>Customer’s phone</h1>
        <p className="secondary">Play the customer. Nothing here leaves this computer.</p>
      </header>
      <div className="card identity">
        <label>
          Business
          <select
            value={business?.number}
            onChange={(event) => setBusinessNumber(event.target.value)}
          >
            {businesses.map(({ name, number }) => (
              <option key={number} value={number}>
                {name} · {formatPhoneNumber(number)}
              </option>
            ))}
          </select>
        </label>
        <IdentityField
          label="Your number"
          type="tel"
          value={customerNumber}
          onChange={setCustomerNumber}
        />
        <IdentityField
          label="Your email"
          type="email"
          value={customerEmail}
          onChange={setCustomerEmail}
        />
      </div>
      {business && (
        <div className="panels">
          <CallPanel customerNumber={customerNumber} business={business} businesses={businesses} />
          <TextPanel customerNumber={customerNumber} business={business} />
          <EmailPanel customerEmail={customerEmail} business={business} />
        </div>
      )}
    </main>
  );
}
