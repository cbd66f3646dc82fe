type Role = 'anyone' | 'user' | 'member' | 'owner';
type CanceledBehavior = 'works' | 'refused';

/**
 * Who may call each route. This is stated here, and not read from the contract, so that a mistake
 * in the contract fails a test. The tests call the routes in this order, so removals come last.
 */
export const API_ROUTES = {
  'POST /v1/auth/sign-up': ['anyone', 'works'],
  'POST /v1/auth/sign-in': ['anyone', 'works'],
  'POST /v1/auth/password-reset': ['anyone', 'works'],
  'POST /v1/team/invites/lookup': ['anyone', 'works'],

  'GET /v1/me': ['user', 'works'],
  'GET /v1/onboarding': ['user', 'works'],
  'GET /v1/onboarding/address': ['user', 'works'],
  'GET /v1/numbers/available': ['user', 'works'],
  'POST /v1/numbers/reservation': ['user', 'works'],
  'POST /v1/workspace': ['user', 'works'],
  'POST /v1/team/invites/accept': ['user', 'works'],

  'POST /v1/team/join': ['anyone', 'works'],

  'GET /v1/addresses': ['member', 'works'],
  'GET /v1/blocked': ['member', 'works'],
  'GET /v1/business-hours': ['member', 'works'],
  'GET /v1/busy-period/waiting-customers': ['member', 'works'],
  'GET /v1/calls': ['member', 'works'],
  'GET /v1/changes': ['member', 'works'],
  'GET /v1/contacts': ['member', 'works'],
  'GET /v1/contacts/:id': ['member', 'works'],
  'GET /v1/contacts/by-address': ['member', 'works'],
  'GET /v1/conversations': ['member', 'works'],
  'GET /v1/conversations/:id/items': ['member', 'works'],
  'GET /v1/domains/:id': ['member', 'works'],
  'GET /v1/emails/:id/html': ['member', 'works'],
  'GET /v1/files/:id': ['member', 'works'],
  'GET /v1/files/:id/link': ['member', 'works'],
  'GET /v1/notification-prefs': ['member', 'works'],
  'GET /v1/saved-replies': ['member', 'works'],
  'GET /v1/subscription': ['member', 'works'],
  'GET /v1/team/members': ['member', 'works'],
  'POST /v1/conversations/:id/read': ['member', 'works'],
  'PATCH /v1/notification-prefs': ['member', 'works'],
  'PUT /v1/push-token': ['member', 'works'],
  'POST /v1/calls/:id/end': ['member', 'works'],

  'POST /v1/calls/:id/answer': ['member', 'refused'],
  'POST /v1/calls/:id/decline': ['member', 'refused'],
  'POST /v1/calls': ['member', 'refused'],
  'PUT /v1/files/:id': ['member', 'refused'],
  'PUT /v1/texts/:id': ['member', 'refused'],
  'PUT /v1/emails/:id': ['member', 'refused'],
  'PUT /v1/notes/:id': ['member', 'refused'],
  'POST /v1/items/:id/retry': ['member', 'refused'],
  'DELETE /v1/items/:id': ['member', 'refused'],
  'PATCH /v1/conversations/:id': ['member', 'refused'],
  'POST /v1/contacts': ['member', 'refused'],
  'PATCH /v1/contacts/:id': ['member', 'refused'],
  'POST /v1/conversations/:id/suggestion/dismiss': ['member', 'refused'],
  'POST /v1/contacts/merge': ['member', 'refused'],
  'POST /v1/conversations/:id/suggestion/accept': ['member', 'refused'],
  'POST /v1/blocked': ['member', 'refused'],
  'PUT /v1/contacts/:id/blocked': ['member', 'refused'],
  'DELETE /v1/contacts/:id': ['member', 'refused'],
  'PUT /v1/busy-period': ['member', 'refused'],
  'DELETE /v1/busy-period': ['member', 'refused'],
  'DELETE /v1/busy-period/waiting-customers': ['member', 'refused'],
  'PUT /v1/saved-replies/:id': ['member', 'refused'],
  'PUT /v1/saved-replies/:id/position': ['member', 'refused'],
  'DELETE /v1/saved-replies/:id': ['member', 'refused'],
  'PATCH /v1/team/me': ['member', 'refused'],

  'PATCH /v1/workspace': ['owner', 'refused'],
  'PUT /v1/business-hours': ['owner', 'refused'],
  'PUT /v1/signature': ['owner', 'refused'],
  'POST /v1/addresses': ['owner', 'refused'],
  'DELETE /v1/addresses/:id': ['owner', 'refused'],
  'POST /v1/domains': ['owner', 'refused'],
  'POST /v1/domains/:id/check': ['owner', 'refused'],
  'DELETE /v1/domains/:id': ['owner', 'refused'],
  'POST /v1/team/invites': ['owner', 'refused'],
  'POST /v1/team/invites/:id/resend': ['owner', 'refused'],

  'DELETE /v1/team/members/:id': ['owner', 'works'],

  'POST /v1/auth/password': ['user', 'works'],
  'POST /v1/me/deletion': ['user', 'works'],
  'POST /v1/auth/sign-out': ['user', 'works'],
} satisfies Record<string, [Role, CanceledBehavior]>;

export type ApiRoute = keyof typeof API_ROUTES;

/** Returns the routes that need one of `roles`, or every route without an argument. */
export function listApiRoutes(...roles: Role[]) {
  const routes = Object.keys(API_ROUTES) as ApiRoute[];
  return routes.filter((route) => roles.length === 0 || roles.includes(API_ROUTES[route][0]));
}
