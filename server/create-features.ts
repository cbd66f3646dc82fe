import { createAccountDeletionFeature } from './features/account-deletion/account-deletion-feature';
import { createAddressesFeature } from './features/addresses/addresses-feature';
import { createAttachmentsFeature } from './features/attachments/attachments-feature';
import { createAuthFeature } from './features/auth/auth-feature';
import { createBillingFeature } from './features/billing/billing-feature';
import { createBlockingFeature } from './features/blocking/blocking-feature';
import { createCallsFeature } from './features/calls/calls-feature';
import { createContactMergeFeature } from './features/contact-merge/contact-merge-feature';
import { createContactsFeature } from './features/contacts/contacts-feature';
import { createEmailFeature } from './features/email/email-feature';
import { createHoursFeature } from './features/hours/hours-feature';
import { createInboxFeature } from './features/inbox/inbox-feature';
import { createNotificationsFeature } from './features/notifications/notifications-feature';
import { createNumbersFeature } from './features/numbers/numbers-feature';
import { createOnboardingFeature } from './features/onboarding/onboarding-feature';
import { createSavedRepliesFeature } from './features/saved-replies/saved-replies-feature';
import { createSignatureFeature } from './features/signature/signature-feature';
import { createSyncFeature } from './features/sync/sync-feature';
import { createTeamFeature } from './features/team/team-feature';
import { createTextsFeature } from './features/texts/texts-feature';
import { createTriageFeature } from './features/triage/triage-feature';
import { createWorkspacesFeature } from './features/workspaces/workspaces-feature';
import type { ServerContext } from './platform/context';
import type { Feature } from './platform/feature';
import { createWebAccountFeature } from './web-account/web-account-feature';

const FEATURE_FACTORIES: ((context: ServerContext) => Feature)[] = [
  createAccountDeletionFeature,
  createAddressesFeature,
  createAttachmentsFeature,
  createAuthFeature,
  createBillingFeature,
  createBlockingFeature,
  createCallsFeature,
  createContactMergeFeature,
  createContactsFeature,
  createEmailFeature,
  createHoursFeature,
  createInboxFeature,
  createNotificationsFeature,
  createNumbersFeature,
  createOnboardingFeature,
  createSavedRepliesFeature,
  createSignatureFeature,
  createSyncFeature,
  createTeamFeature,
  createTextsFeature,
  createTriageFeature,
  createWorkspacesFeature,
  createWebAccountFeature,
];

export function createFeatures(context: ServerContext): Feature[] {
  return FEATURE_FACTORIES.map((createFeature) => createFeature(context));
}
