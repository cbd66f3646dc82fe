import { startSoftphone, type Softphone } from '@inbox/dev/carrier/softphone/start-softphone';
import { CUSTOMER_PHONE } from '../support/test-business';
import type { BrowserHarness } from './set-up-browser-test';

/** Returns a function that registers a customer's phone, which stops after the enclosing tests. */
export function setUpSoftphones(harness: BrowserHarness) {
  const phones: Softphone[] = [];
  afterAll(() => phones.forEach((phone) => phone.stop()));
  return async (number = CUSTOMER_PHONE) => {
    const phone = await startSoftphone({ sipPort: harness.sipPort, number });
    phones.push(phone);
    return phone;
  };
}
