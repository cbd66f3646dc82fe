export const SIP_STATUS = {
  Ringing: 180,
  OK: 200,
  'Not Found': 404,
  'Method Not Allowed': 405,
  'Request Timeout': 408,
  'Temporarily Unavailable': 480,
  'Call Does Not Exist': 481,
  'Busy Here': 486,
  'Request Terminated': 487,
  'Not Acceptable Here': 488,
  'Service Unavailable': 503,
  'Busy Everywhere': 600,
  Decline: 603,
};

export type ReasonPhrase = keyof typeof SIP_STATUS;

export function isProvisional(status: number): boolean {
  return status < 200;
}

export function isSuccess(status: number): boolean {
  return status >= 200 && status < 300;
}
