import * as v from 'valibot';
import { emailAddressSchema } from '../fields/addresses';
import { emptySchema } from '../fields/common';
import { currentPasswordSchema, newPasswordSchema } from '../fields/passwords';
import type { RouteTable } from './route';

export const sessionTokenSchema = v.object({ token: v.string() });

const accountSchema = v.object({
  userId: v.string(),
  email: v.string(),
  /** The ID of this session, by which calls and alerts address the device. */
  deviceId: v.string(),
  /** Null until the user completes onboarding or accepts an invite. */
  membership: v.nullable(v.object({ memberId: v.string(), workspaceId: v.string() })),
  /** The ISO codes of the countries that the server lets a business call and text. */
  allowedCountries: v.array(v.string()),
});

export type Account = v.InferOutput<typeof accountSchema>;

export const authRoutes = {
  signUp: {
    method: 'POST',
    path: '/v1/auth/sign-up',
    summary: 'Create a user and a session',
    access: 'public',
    input: v.object({ email: emailAddressSchema, password: newPasswordSchema }),
    output: sessionTokenSchema,
  },
  signIn: {
    method: 'POST',
    path: '/v1/auth/sign-in',
    summary: 'Create a session',
    access: 'public',
    input: v.object({ email: emailAddressSchema, password: currentPasswordSchema }),
    output: sessionTokenSchema,
  },
  signOut: {
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    allowedWhenCanceled: true,
    input: emptySchema,
    output: emptySchema,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/v1/auth/password-reset',
    summary: 'Mail a reset link if the address has an account',
    access: 'public',
    input: v.object({ email: emailAddressSchema }),
    output: emptySchema,
  },
  changePassword: {
    method: 'POST',
    path: '/v1/auth/password',
    summary: 'Change the password and end all other sessions',
    access: 'user',
    allowedWhenCanceled: true,
    input: v.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
    output: emptySchema,
  },
  getAccount: {
    method: 'GET',
    path: '/v1/me',
    summary: 'Get the signed-in user and their membership',
    access: 'user',
    input: emptySchema,
    output: accountSchema,
  },
} as const satisfies RouteTable;
