import type { BusinessDetails } from '../client/onboard-business';

// Demo data: every business, person, number and address in this directory is fictional.

export const DEMO_BUSINESS: BusinessDetails = {
  email: 'demo@example.com',
  password: 'copper-elbow-joint',
  name: 'Demo Plumbing',
  localPart: 'demo-plumbing',
  // The app shows times in the device's zone, where the history must agree with the opening hours.
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  number: '+14155550999',
};

export const DEMO_OWNER_NAME = 'Alex Rivera';
export const DEMO_TEAMMATE = { email: 'demo-teammate@example.com', displayName: 'Sam Okafor' };
