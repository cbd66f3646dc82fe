import { WEB_ACCOUNT_PATH } from '@inbox/core/contract/billing';
import { FORGOT_PASSWORD_PATH } from '../features/auth/password-reset';

export const PATHS = {
  overview: WEB_ACCOUNT_PATH,
  signIn: `${WEB_ACCOUNT_PATH}/sign-in`,
  signOut: `${WEB_ACCOUNT_PATH}/sign-out`,
  forgotPassword: FORGOT_PASSWORD_PATH,
  plans: `${WEB_ACCOUNT_PATH}/plans`,
  changeCard: `${WEB_ACCOUNT_PATH}/card`,
  cancel: `${WEB_ACCOUNT_PATH}/cancel`,
  resume: `${WEB_ACCOUNT_PATH}/resume`,
  export: `${WEB_ACCOUNT_PATH}/export`,
  delete: `${WEB_ACCOUNT_PATH}/delete`,
  deleted: `${WEB_ACCOUNT_PATH}/deleted`,
};
