/** Who may use each page of the web account. */
export const PAGE_ROUTES: Record<string, 'anyone' | 'user' | 'owner'> = {
  'GET /account/sign-in': 'anyone',
  'POST /account/sign-in': 'anyone',
  'POST /account/sign-out': 'anyone',
  'GET /account/forgot-password': 'anyone',
  'POST /account/forgot-password': 'anyone',
  'GET /account/deleted': 'anyone',
  'GET /account/': 'anyone',
  'GET /account/*': 'anyone',
  'GET /account': 'user',
  'GET /account/delete': 'user',
  'POST /account/delete': 'user',
  'GET /account/export': 'owner',
  'GET /account/checkouts/:chargeId': 'owner',
  'GET /account/cancel': 'owner',
  'GET /account/plans/:plan': 'owner',
  'POST /account/card': 'owner',
  'POST /account/cancel': 'owner',
  'POST /account/resume': 'owner',
  'POST /account/plans/:plan': 'owner',
};

export const CALLBACK_ROUTES = ['POST /callbacks/sms', 'POST /callbacks/sms-receipt'];

/** These hold no business's data, or need a token that the server has issued. */
export const OTHER_ROUTES = [
  'OPTIONS *',
  'GET /',
  'GET /healthz',
  'GET /openapi.json',
  'GET /mail-dns-records.txt',
  'GET /join',
  'GET /reset-password',
  'POST /reset-password',
  'GET /v1/socket',
];
