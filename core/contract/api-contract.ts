import { accountDeletionRoutes } from './account-deletion';
import { addressRoutes } from './addresses';
import { attachmentRoutes } from './attachments';
import { authRoutes } from './auth';
import { billingRoutes } from './billing';
import { blockingRoutes } from './blocking';
import { callRoutes } from './calls';
import { contactMergeRoutes } from './contact-merge';
import { contactRoutes } from './contacts';
import { emailRoutes } from './email';
import { hoursRoutes } from './hours';
import { inboxRoutes } from './inbox';
import { notificationRoutes } from './notifications';
import { numberRoutes } from './numbers';
import { onboardingRoutes } from './onboarding';
import { savedReplyRoutes } from './saved-replies';
import { signatureRoutes } from './signature';
import { syncRoutes } from './sync';
import { teamRoutes } from './team';
import { textRoutes } from './texts';
import { triageRoutes } from './triage';
import { workspaceRoutes } from './workspace';

/** Every JSON route. The server's handlers, the app's endpoints and OpenAPI derive from it. */
export const apiContract = {
  ...accountDeletionRoutes,
  ...addressRoutes,
  ...attachmentRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...blockingRoutes,
  ...callRoutes,
  ...contactMergeRoutes,
  ...contactRoutes,
  ...emailRoutes,
  ...hoursRoutes,
  ...inboxRoutes,
  ...notificationRoutes,
  ...numberRoutes,
  ...onboardingRoutes,
  ...savedReplyRoutes,
  ...signatureRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...textRoutes,
  ...triageRoutes,
  ...workspaceRoutes,
};

export type ApiContract = typeof apiContract;
export type RouteName = keyof ApiContract;
